from collections.abc import Awaitable, Callable
from email.message import EmailMessage

import aiosmtplib

from loungeway.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 8

Mailer = Callable[[EmailMessage], Awaitable[None]]


class MailDeliveryError(Exception):
    pass


def create_smtp_mailer(settings: Settings) -> Mailer:
    async def send_mail(message: EmailMessage) -> None:
        if settings.smtp_host is None:
            raise MailDeliveryError("SMTP_HOST is not set")
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(f"SMTP delivery to {settings.smtp_host} failed") from error

    return send_mail
