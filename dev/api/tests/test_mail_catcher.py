from email.message import EmailMessage

import aiosmtplib
import pytest

from loungeway_dev.mail_catcher import SMTP_HOST, Mail, run_mail_catcher


async def send_mail(catcher):
    message = EmailMessage()
    message["From"] = "loungeway@loungeway.example"
    message["To"] = "zoe@loungeway.example"
    message["Subject"] = "Invitación"
    message.set_content("Hello Zoë")
    await aiosmtplib.send(message, hostname=SMTP_HOST, port=catcher.port, start_tls=False)


async def test_keeps_the_decoded_message():
    async with run_mail_catcher() as catcher:
        await send_mail(catcher)

    assert catcher.messages == [
        Mail(to="zoe@loungeway.example", subject="Invitación", text="Hello Zoë\n")
    ]


async def test_rejects_delivery_when_switched_to():
    async with run_mail_catcher() as catcher:
        catcher.is_rejecting = True

        with pytest.raises(aiosmtplib.SMTPDataError):
            await send_mail(catcher)
