"""The in-memory server: `python -m loungeway_dev.fake`."""

from datetime import datetime

import click

from loungeway_dev.banner import format_banner
from loungeway_dev.clock import AdjustableClock
from loungeway_dev.fake.app import create_fake_app
from loungeway_dev.server import create_http_server
from loungeway_dev.server_options import add_server_options


@click.command(context_settings={"show_default": True})
@add_server_options
def run_fake_server(host: str, port: int, start_time: datetime | None) -> None:
    """Serve the demo data from memory. Every start begins again from the demo data."""
    app = create_fake_app(AdjustableClock(start_time))
    click.echo(format_banner(port))
    create_http_server(app, host, port).run()


if __name__ == "__main__":
    run_fake_server()
