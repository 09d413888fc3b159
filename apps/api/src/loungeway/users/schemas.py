from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from loungeway.auth.schemas import AccountEmail, CurrentUser, NewPassword
from loungeway.core.schemas import ApiModel, Name, Unique, limit_text
from loungeway.users.models import Role

MAX_ASSIGNED_LOUNGES = 500

NewEmail = Annotated[EmailStr, AfterValidator(str.lower)]


class AdminInput(ApiModel):
    email: NewEmail
    name: Name
    password: NewPassword


class UserInput(ApiModel):
    email: NewEmail
    name: Name
    role: Role
    lounge_ids: Annotated[
        list[UUID], Field(max_length=MAX_ASSIGNED_LOUNGES), Unique, AfterValidator(sorted)
    ]


class UserUpdate(UserInput):
    expected_values: UserInput | None = Field(
        default=None, description="When set, the values that the edit started from."
    )


class UserActivation(ApiModel):
    active: bool


class InvitationAcceptance(ApiModel):
    email: AccountEmail
    code: Annotated[str, limit_text(40)]
    password: NewPassword


class InvitationStatus(ApiModel):
    expires_at: datetime
    sent_at: datetime | None = Field(description="Null when the e-mail could not be sent.")


class UserProfile(CurrentUser):
    active: bool
    created_at: datetime


class User(UserProfile):
    has_password: bool
    invitation: InvitationStatus | None
