import asyncio
import os
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from functools import partial
from multiprocessing import get_context
from typing import ParamSpec, TypeVar

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

CHILD_NICENESS = 10


def lower_priority() -> None:
    if hasattr(os, "nice"):
        os.nice(CHILD_NICENESS)


def create_executor() -> ProcessPoolExecutor:
    return ProcessPoolExecutor(1, mp_context=get_context("spawn"), initializer=lower_priority)


class ProcessPool:
    """Runs CPU-bound work, which would hold the GIL and delay admissions, in a child process."""

    def __init__(self) -> None:
        self._executor = create_executor()

    async def run_function(
        self,
        function: Callable[Parameters, Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        call = partial(function, *args, **kwargs)
        try:
            return await asyncio.get_running_loop().run_in_executor(self._executor, call)
        except BrokenProcessPool:
            # An executor whose child was killed rejects all further work.
            self._executor = create_executor()
            raise

    def shut_down(self) -> None:
        self._executor.shutdown(cancel_futures=True)
