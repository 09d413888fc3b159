"""Create the extensions and the function behind `visits.search_text`."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    # unaccent() is only STABLE, and a generated column needs an IMMUTABLE function. The RETURN
    # form binds names at creation, so it also works under pg_restore's empty search_path.
    # translate() turns slashes and commas into spaces, and removes hyphens and apostrophes.
    op.execute(
        """
        CREATE FUNCTION normalize_search_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
        RETURN translate(lower(unaccent('unaccent'::regdictionary, value)), '/,-''', '  ')
        """
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION normalize_search_text")
