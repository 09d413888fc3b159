"""An SMTP server on loopback that keeps messages in memory."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session

from loungeway.core.schemas import ApiModel

SMTP_HOST = "127.0.0.1"


class Mail(ApiModel):
    to: str
    subject: str
    text: str


class MailCatcher:
    def __init__(self) -> None:
        self.port = 0
        self.messages: list[Mail] = []
        self.is_rejecting = False

    # aiosmtpd finds the handler by this name.
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        if self.is_rejecting:
            return "451 Simulated delivery failure"
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(preferencelist=("plain",))
        self.messages.append(
            Mail(
                to=", ".join(envelope.rcpt_tos),
                subject=message["subject"],
                text=body.get_content().replace("\r\n", "\n") if body else "",
            )
        )
        return "250 OK"


@asynccontextmanager
async def run_mail_catcher() -> AsyncIterator[MailCatcher]:
    """Listen on a free port, which the catcher's `port` names."""
    catcher = MailCatcher()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(catcher, hostname="localhost"), SMTP_HOST, port=0
    )
    catcher.port = server.sockets[0].getsockname()[1]
    async with server:
        yield catcher
