import asyncio
from datetime import timedelta

import pytest

from loungeway.jobs.runner import Job, create_scheduler, run_job_if_due
from tests.support.servers import wait_until

INTERVAL = timedelta(minutes=5)


@pytest.fixture
def start_times():
    return []


@pytest.fixture
def create_job(start_times):
    def create(work=lambda: asyncio.sleep(0)):
        async def run(_, now):
            start_times.append(now)
            await work()

        return Job("test", INTERVAL, run)

    return create


async def test_job_runs_once_however_many_workers_try(context, create_job, start_times):
    await asyncio.gather(*(run_job_if_due(context, create_job()) for _ in range(8)))

    assert len(start_times) == 1


@pytest.mark.parametrize(
    ("elapsed", "expected_count"),
    [
        pytest.param(INTERVAL - timedelta(seconds=1), 1, id="within the interval"),
        pytest.param(INTERVAL, 2, id="after the interval"),
        pytest.param(timedelta(days=-1), 2, id="clock set back"),
    ],
)
async def test_job_runs_again_only_when_due(
    context, clock, create_job, start_times, elapsed, expected_count
):
    await run_job_if_due(context, create_job())
    clock.now += elapsed

    await run_job_if_due(context, create_job())

    assert len(start_times) == expected_count


async def test_failed_job_waits_for_its_next_interval(context, create_job, start_times):
    async def raise_error():
        raise RuntimeError("The job failed")

    await run_job_if_due(context, create_job(raise_error))
    await run_job_if_due(context, create_job(raise_error))

    assert len(start_times) == 1


async def test_slow_job_does_not_overlap_its_next_run(context, clock, create_job, start_times):
    finish = asyncio.Event()
    slow_run = asyncio.create_task(run_job_if_due(context, create_job(finish.wait)))
    await wait_until(lambda: start_times)
    clock.now += INTERVAL

    await run_job_if_due(context, create_job())

    finish.set()
    await slow_run
    assert len(start_times) == 1


async def test_scheduler_runs_its_jobs(context, clock, create_job, start_times, monkeypatch):
    monkeypatch.setattr("loungeway.jobs.runner.POLL_INTERVAL_SECONDS", 0.2)
    scheduler = create_scheduler(context, [create_job()])

    scheduler.start()
    await wait_until(lambda: start_times)
    scheduler.shutdown()

    assert start_times == [clock()]
