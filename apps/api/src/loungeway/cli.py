"""The `loungeway` command."""

import asyncio
import json
from typing import TypeVar

import click
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from loungeway.app import create_routed_app
from loungeway.core.clock import get_system_time
from loungeway.core.database import create_database_engine
from loungeway.core.errors import ApiError
from loungeway.core.settings import DatabaseSettings, Settings
from loungeway.migrations import upgrade_database
from loungeway.users import service as users
from loungeway.users.schemas import AdminInput

SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()
        ]
        raise click.ClickException("; ".join(problems)) from error


class CommandGroup(click.Group):
    """Reports expected failures in one line instead of a traceback."""

    def invoke(self, ctx: click.Context) -> object:
        try:
            return super().invoke(ctx)
        except ApiError as error:
            raise click.ClickException(error.message) from error
        except ValidationError as error:
            problems = [f"{detail['loc'][0]}: {detail['msg']}" for detail in error.errors()]
            raise click.ClickException("; ".join(problems)) from error
        except OperationalError as error:
            raise click.ClickException(f"DATABASE_URL: {error.orig}") from error


@click.group(cls=CommandGroup)
def cli() -> None:
    """Run and administer the Loungeway server."""


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    upgrade_database(load_settings(DatabaseSettings).database_url)
    click.echo("The database schema is up to date.")


@cli.command("create-admin")
@click.option("--email", prompt=True)
@click.option("--name", prompt=True)
@click.password_option(envvar="LOUNGEWAY_ADMIN_PASSWORD", show_envvar=True)
def create_admin(email: str, name: str, password: str) -> None:
    """Create an administrator, who invites everyone else from the app."""
    admin = AdminInput(email=email, name=name, password=password)
    asyncio.run(insert_admin(load_settings(DatabaseSettings).database_url, admin))
    click.echo(f"Created administrator {admin.email}.")


async def insert_admin(database_url: str, admin: AdminInput) -> None:
    engine = create_database_engine(database_url, pool_size=1)
    try:
        async with AsyncSession(engine) as session, session.begin():
            await users.create_admin(session, admin, get_system_time())
    finally:
        await engine.dispose()


@cli.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--workers", default=1, show_default=True)
def serve_api(host: str, port: int, workers: int) -> None:
    """Serve the API."""
    load_settings(Settings)
    uvicorn.run(
        "loungeway.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        ws_max_size=4096,
    )


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    click.echo(json.dumps(create_routed_app().openapi(), indent=2))
