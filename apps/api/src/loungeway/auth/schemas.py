from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from loungeway.core.schemas import ApiModel, limit_text
from loungeway.users.models import Role

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128

# Not checked for syntax: an address that can't exist gets the same answer as any unknown one.
AccountEmail = Annotated[str, limit_text(254), AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]
Token = Annotated[str, limit_text(1000)]


class Credentials(ApiModel):
    email: AccountEmail
    password: Password


class Login(Credentials):
    device_token: Token | None = Field(
        default=None, description="The last one received for this account. Ignored if invalid."
    )


class RefreshTokenInput(ApiModel):
    refresh_token: Token


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class CurrentUser(ApiModel):
    id: UUID
    email: str
    name: str
    role: Role
    lounge_ids: list[UUID]


class SessionTokens(ApiModel):
    access_token: str
    refresh_token: str
    device_token: str = Field(
        description="Keep it after sign-out and send it with this account's next sign-in: "
        "other people's failed attempts then can't block this device."
    )
    user: CurrentUser
