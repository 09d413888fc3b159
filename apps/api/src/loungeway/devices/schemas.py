from datetime import datetime
from typing import Annotated
from uuid import UUID

from loungeway.core.schemas import ApiModel, Name, limit_text


class DeviceInput(ApiModel):
    name: Name
    ble_id: Annotated[str, limit_text(64)]


class Device(ApiModel):
    id: UUID
    lounge_id: UUID
    name: str
    ble_id: str
    last_seen: datetime
