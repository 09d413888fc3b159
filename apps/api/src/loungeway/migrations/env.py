from alembic import context
from sqlalchemy import NullPool, create_engine

from loungeway.core.database import build_engine_url
from loungeway.core.settings import DatabaseSettings
from loungeway.tables import metadata

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_engine_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
