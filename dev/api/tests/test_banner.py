import pytest

from loungeway_dev.banner import format_banner


def test_banner_shows_the_configured_metro_port(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("RCT_METRO_PORT", "8090")

    assert "http://localhost:8090" in format_banner(api_port=8000)
