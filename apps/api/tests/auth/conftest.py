import pytest

from tests.support.factory import PASSWORD


@pytest.fixture
def log_in(create_client, agent):
    def send_login(email=agent.email, password=PASSWORD, address="127.0.0.1", device_token=None):
        credentials = {"email": email, "password": password, "deviceToken": device_token}
        return create_client(address=address).post("/auth/login", json=credentials)

    return send_login
