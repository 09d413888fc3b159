from asyncio import Queue
from dataclasses import dataclass, field

from loungeway.auth.actor import Actor, AssignedLounge
from loungeway.live.schemas import CloseCode

MAX_PENDING_MESSAGES = 1000


@dataclass(eq=False)
class Subscriber:
    """One WebSocket's outbox: JSON messages, and finally the code to close it with."""

    actor: Actor
    lounge: AssignedLounge
    outbox: Queue[str | CloseCode] = field(default_factory=Queue)
    is_closed: bool = False

    def send_message(self, message: str) -> None:
        if self.outbox.qsize() >= MAX_PENDING_MESSAGES:
            # The client is too slow. It catches up over HTTP when it reconnects.
            self.close(CloseCode.TRY_AGAIN_LATER)
        if not self.is_closed:
            self.outbox.put_nowait(message)

    def close(self, code: CloseCode) -> None:
        if not self.is_closed:
            self.is_closed = True
            self.outbox.put_nowait(code)
