import os
import socket

import psutil

from loungeway_dev.demo.catalog import PASSWORD, TEST_LOGINS

DEFAULT_METRO_PORT = "8081"


def format_banner(api_port: int) -> str:
    """List the addresses and test logins of a running development server."""
    metro_port = os.environ.get("RCT_METRO_PORT", DEFAULT_METRO_PORT)
    rows = [
        ("App in a browser", f"http://localhost:{metro_port}"),
        *(("App on a tablet", f"http://{host}:{metro_port}") for host in _list_lan_addresses()),
        ("API", f"http://localhost:{api_port}"),
        *((f"Sign in as {user.role}", user.email) for user in TEST_LOGINS),
        ("Password", PASSWORD),
    ]
    return "\n".join(["", *(f"  {label:<24}{value}" for label, value in rows), ""])


def _list_lan_addresses() -> list[str]:
    return [
        address.address
        for addresses in psutil.net_if_addrs().values()
        for address in addresses
        if address.family == socket.AF_INET and not address.address.startswith("127.")
    ]
