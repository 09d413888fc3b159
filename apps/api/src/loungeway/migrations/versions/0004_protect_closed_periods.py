"""Make the database reject changes to a closed period, its visits' lines and its adjustments."""

from alembic import op

revision = "0004"
down_revision = "0003"

STATEMENT_COLUMNS = (
    "lounge_id",
    "partner_id",
    "contract_id",
    "customer_name",
    "doc_type",
    "doc_number",
    "flight_no",
    "check_in_at",
    "verdict",
    "guests_free",
    "guests_paid",
    "guest_fee_type",
    "flagged",
    "voided_at",
    "visit_rate",
    "guest_fee",
    "currency",
    "billing_month",
    "billing_period_id",
    "late",
)


def upgrade() -> None:
    op.execute(
        """
        CREATE FUNCTION reject_closed_visit_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            IF EXISTS (
                SELECT FROM billing_periods WHERE id = OLD.billing_period_id AND state = 'closed'
            ) THEN
                RAISE EXCEPTION 'Visit % is in a closed billing period', OLD.id
                    USING ERRCODE = 'restrict_violation';
            END IF;
            RETURN NEW;
        END $$
        """
    )
    old_values = ", ".join(f"OLD.{column}" for column in STATEMENT_COLUMNS)
    new_values = ", ".join(f"NEW.{column}" for column in STATEMENT_COLUMNS)
    op.execute(
        f"""
        CREATE TRIGGER protect_closed_period BEFORE UPDATE OF {", ".join(STATEMENT_COLUMNS)}
        ON visits FOR EACH ROW WHEN (({old_values}) IS DISTINCT FROM ({new_values}))
        EXECUTE FUNCTION reject_closed_visit_change()
        """
    )
    op.execute(
        """
        CREATE TRIGGER protect_closed_period BEFORE UPDATE OR DELETE ON billing_periods
        FOR EACH ROW WHEN (OLD.state = 'closed') EXECUTE FUNCTION reject_history_change()
        """
    )
    op.execute(
        """
        CREATE TRIGGER protect_history BEFORE UPDATE OR DELETE OR TRUNCATE ON billing_adjustments
        FOR EACH STATEMENT EXECUTE FUNCTION reject_history_change()
        """
    )


def downgrade() -> None:
    op.execute("DROP TRIGGER protect_history ON billing_adjustments")
    op.execute("DROP TRIGGER protect_closed_period ON billing_periods")
    op.execute("DROP FUNCTION reject_closed_visit_change CASCADE")
