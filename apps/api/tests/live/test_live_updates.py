import pytest
from sqlalchemy import delete, text, update

from loungeway.auth.models import AuthSession
from loungeway.core.events import Event, publish_event
from loungeway.live.listener import APPLICATION_NAME
from loungeway.live.subscriber import MAX_PENDING_MESSAGES, Subscriber
from loungeway.users.models import LoungeAssignment, User
from tests.support.desk import Desk, build_pass
from tests.support.servers import wait_until

FLIGHT_EDIT = {
    "flightNo": "M488",
    "date": "2027-05-12",
    "status": "delayed",
    "sched": "2027-05-12T16:10:00Z",
}


@pytest.fixture
def desk(supervisor_client, supervisor, lounge, contract, clock):
    return Desk(supervisor_client, supervisor, lounge, clock)


@pytest.fixture
def commit_event(session_factory):
    async def commit(event, statement=None):
        async with session_factory.begin() as session:
            if statement is not None:
                await session.execute(statement)
            await publish_event(session, event)

    return commit


@pytest.fixture
def drop_listener_connection(session_factory):
    async def drop():
        statement = text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = :name"
        )
        async with session_factory() as session:
            await session.execute(statement, {"name": APPLICATION_NAME})

    return drop


async def test_admission_reaches_a_desk_on_another_worker(live_client, desk):
    visit = await desk.create_visit()

    assert await live_client.receive_message() == {"type": "visit", "visit": visit}


async def test_check_out_is_pushed(live_client, desk):
    visit = await desk.create_visit()
    await live_client.receive_message()

    await desk.post_change(visit, "checkout")

    assert (await live_client.receive_message())["visit"]["state"] == "closed"


async def test_another_lounges_visit_is_not_pushed(live_client, desk, factory, sign_in, clock):
    other_lounge = await factory.create_lounge()
    user = await factory.create_user("agent", [other_lounge])
    other_desk = Desk(await sign_in(user), user, other_lounge, clock)
    await other_desk.create_visit(build_pass(docNumber="OTHER1"), verdict="refused")

    visit = await desk.create_visit()

    assert (await live_client.receive_message())["visit"] == visit


async def test_only_the_changed_flight_is_pushed(
    live_client, supervisor_client, factory, lounge, clock
):
    await factory.create_flight(fetched_at=clock().replace(hour=1))

    response = await supervisor_client.put(f"/lounges/{lounge.id}/flights", json=FLIGHT_EDIT)

    assert await live_client.receive_message() == {"type": "flights", "flights": [response.json()]}


async def test_new_subscriber_receives_the_recent_flight_changes(
    subscribe, agent_client, factory, lounge
):
    await factory.create_flight()

    client = await subscribe(agent_client, lounge)

    message_types = [(await client.receive_message())["type"] for _ in range(2)]
    assert message_types == ["ready", "flights"]


async def test_policy_change_is_signalled(live_client, commit_event):
    await commit_event(Event(type="policy"))

    assert await live_client.receive_message() == {"type": "policyChanged"}


async def test_lounge_change_is_signalled(live_client, commit_event, lounge):
    await commit_event(Event(type="lounge", lounge_id=lounge.id))

    assert await live_client.receive_message() == {"type": "accessChanged"}


async def test_idle_socket_receives_heartbeats(subscribe, agent_client, lounge, monkeypatch):
    monkeypatch.setattr("loungeway.live.connection.HEARTBEAT_INTERVAL_SECONDS", 0.01)
    client = await subscribe(agent_client, lounge)
    await client.receive_message()

    assert await client.receive_message() == {"type": "heartbeat"}


async def test_malformed_subscription_is_closed(open_socket):
    client = await open_socket({"type": "hello"})

    assert await client.wait_for_close_code() == 4400


async def test_invalid_token_is_closed(open_socket, lounge):
    client = await open_socket({"type": "subscribe", "token": "x", "loungeId": str(lounge.id)})

    assert await client.wait_for_close_code() == 4401


async def test_subscription_to_another_lounge_is_closed(subscribe, agent_client, factory):
    client = await subscribe(agent_client, await factory.create_lounge())

    assert await client.wait_for_close_code() == 4403


@pytest.mark.parametrize(
    ("statement", "expected_code"),
    [
        pytest.param(update(User).values(active=False), 4403, id="disabled"),
        pytest.param(delete(LoungeAssignment), 4403, id="unassigned"),
        pytest.param(delete(AuthSession), 4401, id="signed out"),
    ],
)
async def test_socket_closes_when_access_ends(
    live_client, commit_event, agent, statement, expected_code
):
    await commit_event(Event(type="access", user_id=agent.id), statement)

    assert await live_client.wait_for_close_code() == expected_code


async def test_expired_token_receives_no_further_visit(live_client, desk, clock):
    clock.advance_time(minutes=15)

    await desk.create_visit()

    assert await live_client.wait_for_close_code() == 4401


async def test_dropped_database_connection_makes_clients_reconnect(
    live_client, drop_listener_connection
):
    await drop_listener_connection()

    assert await live_client.wait_for_close_code() == 1013


async def test_updates_resume_after_a_dropped_database_connection(
    live_client, drop_listener_connection, second_worker, subscribe, desk
):
    await drop_listener_connection()
    await live_client.wait_for_close_code()
    await wait_until(lambda: second_worker.state.live_hub.is_listening)
    client = await subscribe(desk.client, desk.lounge)
    await client.receive_message()

    visit = await desk.create_visit()

    assert (await client.receive_message())["visit"] == visit


async def test_disconnected_client_is_unregistered(live_client, second_worker):
    await live_client.socket.close()

    await wait_until(lambda: not second_worker.state.live_hub.subscribers)


def test_slow_subscriber_is_closed_instead_of_buffered():
    subscriber = Subscriber(actor=None, lounge=None)

    for _ in range(MAX_PENDING_MESSAGES * 2):
        subscriber.send_message("{}")

    assert subscriber.is_closed
    assert subscriber.outbox.qsize() == MAX_PENDING_MESSAGES + 1
