"""Make the database reject deleting visits, and updating or deleting audit entries."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute(
        """
        CREATE FUNCTION reject_history_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION '% is not allowed on table %', TG_OP, TG_TABLE_NAME
                USING ERRCODE = 'restrict_violation';
        END $$
        """
    )
    op.execute(
        """
        CREATE TRIGGER protect_history BEFORE DELETE OR TRUNCATE ON visits
        FOR EACH STATEMENT EXECUTE FUNCTION reject_history_change()
        """
    )
    op.execute(
        """
        CREATE TRIGGER protect_history BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
        FOR EACH STATEMENT EXECUTE FUNCTION reject_history_change()
        """
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION reject_history_change CASCADE")
