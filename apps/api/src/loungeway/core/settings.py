from typing import Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


class DatabaseSettings(BaseSettings):
    """The only setting that migrations and `create-admin` need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    """Read from environment variables of the same name; see docs/deployment.md."""

    jwt_secret: SecretStr
    database_pool_size: int = Field(default=10, ge=1)
    operator_name: str = "Loungeway"
    operator_address: str = ""
    flight_feed_key: SecretStr | None = None
    flight_feed_url: str | None = None
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str = "loungeway@localhost"

    @field_validator("jwt_secret", "flight_feed_key")
    @classmethod
    def check_secret_strength(cls, secret: SecretStr | None) -> SecretStr | None:
        if secret is None:
            return None
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters: openssl rand -hex 32"
            )
        return secret
