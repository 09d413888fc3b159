from datetime import UTC, datetime, timedelta

from loungeway.core.mailer import MailDeliveryError

# 10:00 in Europe/London.
DEFAULT_TIME = datetime(2027, 5, 12, 9, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = DEFAULT_TIME

    def __call__(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


class FakeMailer:
    def __init__(self):
        self.messages = []
        self.is_failing = False

    async def __call__(self, message):
        if self.is_failing:
            raise MailDeliveryError("The fake mailer is set to fail")
        self.messages.append(message)
