from collections.abc import Callable

import click

_OPTIONS = [
    click.option(
        "--host", envvar="API_HOST", default="0.0.0.0", help="A tablet needs all interfaces."
    ),
    click.option("--port", envvar="API_PORT", default=8000),
    click.option(
        "--start-time",
        envvar="START_TIME",
        type=click.DateTime(["%Y-%m-%dT%H:%M%z"]),
        help="Run the clock from this instant, such as 2027-05-12T13:33Z.",
    ),
]


def add_server_options(command: Callable[..., None]) -> Callable[..., None]:
    """Give a Click command the parameters `host`, `port` and `start_time`."""
    for add_option in reversed(_OPTIONS):
        command = add_option(command)
    return command
