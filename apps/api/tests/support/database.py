"""The PostgreSQL server on which tests create their scratch databases."""

import os

SERVER_URL = os.environ.get("TEST_DATABASE_URL", "postgresql:///postgres")
