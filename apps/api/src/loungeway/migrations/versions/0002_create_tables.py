"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "change_counter",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_change_counter_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_change_counter")),
    )
    op.create_table(
        "failed_attempts",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("account_hash", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_failed_attempts")),
    )
    op.create_index(
        op.f("ix_failed_attempts_account_hash_at"),
        "failed_attempts",
        ["account_hash", "at"],
        unique=False,
    )
    op.create_index(op.f("ix_failed_attempts_at"), "failed_attempts", ["at"], unique=False)
    op.create_table(
        "flight_statuses",
        sa.Column("flight_no", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("from_airport", sa.Text(), nullable=False),
        sa.Column("to_airport", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "delayed",
                "boarding",
                "departed",
                "cancelled",
                name="flightstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("sched", sa.DateTime(timezone=True), nullable=False),
        sa.Column("estimated", sa.DateTime(timezone=True), nullable=True),
        sa.Column("gate", sa.Text(), nullable=True),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "replaced_values",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint(
            "flight_no", "date", "from_airport", name=op.f("pk_flight_statuses")
        ),
    )
    op.create_index(
        op.f("ix_flight_statuses_from_airport_date"),
        "flight_statuses",
        ["from_airport", "date"],
        unique=False,
    )
    op.create_table(
        "job_runs",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_job_runs")),
    )
    op.create_table(
        "lounges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("airport_iata", sa.Text(), nullable=False),
        sa.Column("terminal", sa.Text(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.CheckConstraint("airport_iata ~ '^[A-Z]{3}$'", name=op.f("ck_lounges_airport_iata")),
        sa.CheckConstraint(
            "(lat IS NULL) = (lng IS NULL)", name=op.f("ck_lounges_complete_location")
        ),
        sa.CheckConstraint("capacity > 0", name=op.f("ck_lounges_positive_capacity")),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180",
            name=op.f("ck_lounges_coordinates"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lounges")),
    )
    op.create_index(op.f("ix_lounges_airport_iata"), "lounges", ["airport_iata"], unique=False)
    op.create_table(
        "partners",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("colour", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "airline",
                "loyalty",
                "card",
                "voucherIssuer",
                "other",
                name="partnerkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("carrier_aliases", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("card_prefixes", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("code ~ '^[A-Z0-9]{2,3}$'", name=op.f("ck_partners_code")),
        sa.CheckConstraint("colour ~ '^#[0-9a-fA-F]{6}$'", name=op.f("ck_partners_colour")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_partners")),
        sa.UniqueConstraint("code", name=op.f("uq_partners_code")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "agent",
                "supervisor",
                "admin",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_users_lowercase_email")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column(
            "entity",
            sa.Enum(
                "visit",
                "lounge",
                "partner",
                "contract",
                "voucher",
                "voucherBatch",
                "flight",
                "flightBatch",
                "billingPeriod",
                "billingAdjustment",
                "search",
                "device",
                "user",
                "invitation",
                "password",
                "session",
                "auditEntry",
                name="auditentity",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("entity_id", sa.Text(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "create",
                "update",
                "delete",
                "admit",
                "refuse",
                "override",
                "checkout",
                "reopen",
                "void",
                "export",
                name="auditaction",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "before", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "after", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_audit_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_action_at"), "audit_entries", ["action", "at"], unique=False
    )
    op.create_index(op.f("ix_audit_entries_at_id"), "audit_entries", ["at", "id"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_entity_at"), "audit_entries", ["entity", "at"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_entity_id"), "audit_entries", ["entity_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_user_id_at"), "audit_entries", ["user_id", "at"], unique=False
    )
    op.create_index(
        "uq_audit_entries_voided_entry",
        "audit_entries",
        ["entity_id"],
        unique=True,
        postgresql_where=sa.text("entity = 'auditEntry'"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_hash", sa.Text(), nullable=False),
        sa.Column("previous_refresh_token_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "billing_periods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "closed",
                name="periodstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("visits", sa.Integer(), nullable=True),
        sa.Column("guests_paid", sa.Integer(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=16, scale=4), nullable=True),
        sa.Column("statement_number", sa.Text(), nullable=True),
        sa.Column("closed_by", sa.Uuid(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "frozen_statement",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.CheckConstraint(
            "(state = 'closed') = (closed_at IS NOT NULL)",
            name=op.f("ck_billing_periods_closed_at"),
        ),
        sa.CheckConstraint(
            "month ~ '^[0-9]{4}-(0[1-9]|1[0-2])$'", name=op.f("ck_billing_periods_month")
        ),
        sa.ForeignKeyConstraint(
            ["closed_by"], ["users.id"], name=op.f("fk_billing_periods_closed_by")
        ),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("fk_billing_periods_partner_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_billing_periods")),
        sa.UniqueConstraint(
            "partner_id",
            "month",
            "currency",
            name=op.f("uq_billing_periods_partner_id_month_currency"),
        ),
        sa.UniqueConstraint("statement_number", name=op.f("uq_billing_periods_statement_number")),
    )
    op.create_index(op.f("ix_billing_periods_month"), "billing_periods", ["month"], unique=False)
    op.create_table(
        "contracts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("valid_to", sa.Date(), nullable=False),
        sa.Column("doc_types", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("cabins", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("tiers", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("guest_allowance", sa.Integer(), nullable=False),
        sa.Column("guest_fee", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.Column("visit_rate", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("max_stay_h", sa.Double(), nullable=False),
        sa.Column("next_day_cutoff_time", sa.Time(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "active",
                "expired",
                name="contractstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("currency ~ '^[A-Z]{3}$'", name=op.f("ck_contracts_currency")),
        sa.CheckConstraint(
            "doc_types <@ ARRAY['boardingPass', 'loyaltyCard', 'voucher', 'membership']",
            name=op.f("ck_contracts_doc_types"),
        ),
        sa.CheckConstraint("guest_allowance >= 0", name=op.f("ck_contracts_guest_allowance")),
        sa.CheckConstraint("guest_fee >= 0 AND visit_rate >= 0", name=op.f("ck_contracts_rates")),
        sa.CheckConstraint("max_stay_h > 0", name=op.f("ck_contracts_max_stay")),
        sa.CheckConstraint("valid_from <= valid_to", name=op.f("ck_contracts_validity_order")),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("fk_contracts_partner_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contracts")),
    )
    op.create_index(op.f("ix_contracts_partner_id"), "contracts", ["partner_id"], unique=False)
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lounge_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("ble_id", sa.Text(), nullable=False),
        sa.Column("last_seen", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["lounge_id"], ["lounges.id"], name=op.f("fk_devices_lounge_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("lounge_id", "ble_id", name=op.f("uq_devices_lounge_id_ble_id")),
    )
    op.create_table(
        "invitations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_invitations_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_invitations")),
    )
    op.create_table(
        "lounge_assignments",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("lounge_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["lounge_id"], ["lounges.id"], name=op.f("fk_lounge_assignments_lounge_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_lounge_assignments_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "lounge_id", name=op.f("pk_lounge_assignments")),
    )
    op.create_table(
        "vouchers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("valid_to", sa.Date(), nullable=False),
        sa.Column("uses_left", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "issued",
                "used",
                "void",
                name="voucherstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("batch_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=True),
        sa.CheckConstraint("uses_left >= 0", name=op.f("ck_vouchers_uses_left")),
        sa.CheckConstraint("valid_from <= valid_to", name=op.f("ck_vouchers_validity_order")),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("fk_vouchers_partner_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vouchers")),
        sa.UniqueConstraint("code", name=op.f("uq_vouchers_code")),
    )
    op.create_index(
        op.f("ix_vouchers_batch_id"),
        "vouchers",
        ["batch_id"],
        unique=False,
        postgresql_where=sa.text("batch_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_vouchers_partner_id_created_at_code"),
        "vouchers",
        ["partner_id", "created_at", "code"],
        unique=False,
    )
    op.create_index(op.f("ix_vouchers_version_id"), "vouchers", ["version", "id"], unique=False)
    op.create_table(
        "contract_lounges",
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("lounge_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["contract_id"], ["contracts.id"], name=op.f("fk_contract_lounges_contract_id")
        ),
        sa.ForeignKeyConstraint(
            ["lounge_id"], ["lounges.id"], name=op.f("fk_contract_lounges_lounge_id")
        ),
        sa.PrimaryKeyConstraint("contract_id", "lounge_id", name=op.f("pk_contract_lounges")),
    )
    op.create_index(
        op.f("ix_contract_lounges_lounge_id"), "contract_lounges", ["lounge_id"], unique=False
    )
    op.create_table(
        "visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("lounge_id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=True),
        sa.Column("contract_id", sa.Uuid(), nullable=True),
        sa.Column(
            "doc_type",
            sa.Enum(
                "boardingPass",
                "loyaltyCard",
                "voucher",
                "membership",
                name="doctype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("doc_number", sa.Text(), nullable=False),
        sa.Column("customer_name", sa.Text(), nullable=False),
        sa.Column("carrier", sa.Text(), nullable=True),
        sa.Column("flight_no", sa.Text(), nullable=True),
        sa.Column("flight_date", sa.Date(), nullable=False),
        sa.Column("from_airport", sa.Text(), nullable=True),
        sa.Column("to_airport", sa.Text(), nullable=True),
        sa.Column("cabin", sa.Text(), nullable=True),
        sa.Column("seat", sa.Text(), nullable=True),
        sa.Column("tier", sa.Text(), nullable=True),
        sa.Column("sequence_number", sa.Text(), nullable=True),
        sa.Column("frequent_flyer_carrier", sa.Text(), nullable=True),
        sa.Column("frequent_flyer_number", sa.Text(), nullable=True),
        sa.Column(
            "source",
            sa.Enum(
                "camera",
                "bleReader",
                "wedge",
                "manual",
                name="visitsource",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("consumed_voucher_id", sa.Uuid(), nullable=True),
        sa.Column("guests_free", sa.Integer(), nullable=False),
        sa.Column("guests_paid", sa.Integer(), nullable=False),
        sa.Column("guest_allowance", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "guest_fee_type",
            sa.Enum(
                "billedToPartner",
                "paidAtDesk",
                name="guestfeetype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "verdict",
            sa.Enum(
                "admitted",
                "refused",
                "overridden",
                name="verdict",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reasons", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("override_reason", sa.Text(), nullable=True),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("approver_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "closed",
                "refused",
                name="visitstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("check_in_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stay_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_entry_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("check_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("captured_offline", sa.Boolean(), nullable=False),
        sa.Column("flagged", sa.Boolean(), nullable=False),
        sa.Column("flag_reasons", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("duplicate_of_id", sa.Uuid(), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column("visit_rate", sa.Numeric(precision=16, scale=4), nullable=True),
        sa.Column("guest_fee", sa.Numeric(precision=16, scale=4), nullable=True),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("billing_month", sa.Text(), nullable=True),
        sa.Column("billing_period_id", sa.Uuid(), nullable=True),
        sa.Column("late", sa.Boolean(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "' ' || normalize_search_text("
                "customer_name || ' ' || doc_number || ' ' || coalesce(flight_no, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(state = 'closed') = (check_out_at IS NOT NULL)", name=op.f("ck_visits_check_out_at")
        ),
        sa.CheckConstraint(
            "(verdict = 'refused') = (state = 'refused')", name=op.f("ck_visits_refused_state")
        ),
        sa.CheckConstraint(
            "verdict <> 'overridden' OR override_reason IS NOT NULL",
            name=op.f("ck_visits_override_reason"),
        ),
        sa.CheckConstraint(
            "guests_free >= 0 AND guests_paid >= 0", name=op.f("ck_visits_guest_counts")
        ),
        sa.CheckConstraint(
            "guests_paid = 0 OR guest_fee_type IS NOT NULL", name=op.f("ck_visits_guest_fee_type")
        ),
        sa.ForeignKeyConstraint(["agent_id"], ["users.id"], name=op.f("fk_visits_agent_id")),
        sa.ForeignKeyConstraint(["approver_id"], ["users.id"], name=op.f("fk_visits_approver_id")),
        sa.ForeignKeyConstraint(
            ["billing_period_id"], ["billing_periods.id"], name=op.f("fk_visits_billing_period_id")
        ),
        sa.ForeignKeyConstraint(
            ["consumed_voucher_id"], ["vouchers.id"], name=op.f("fk_visits_consumed_voucher_id")
        ),
        sa.ForeignKeyConstraint(
            ["contract_id"], ["contracts.id"], name=op.f("fk_visits_contract_id")
        ),
        sa.ForeignKeyConstraint(
            ["duplicate_of_id"], ["visits.id"], name=op.f("fk_visits_duplicate_of_id")
        ),
        sa.ForeignKeyConstraint(["lounge_id"], ["lounges.id"], name=op.f("fk_visits_lounge_id")),
        sa.ForeignKeyConstraint(["partner_id"], ["partners.id"], name=op.f("fk_visits_partner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visits")),
    )
    op.create_index(
        op.f("ix_visits_agent_id_check_in_at"), "visits", ["agent_id", "check_in_at"], unique=False
    )
    op.create_index(
        op.f("ix_visits_billing_period_id_check_in_at_id"),
        "visits",
        ["billing_period_id", "check_in_at", "id"],
        unique=False,
        postgresql_include=[
            "lounge_id",
            "contract_id",
            "visit_rate",
            "guest_fee",
            "guests_free",
            "guests_paid",
            "guest_fee_type",
            "flagged",
            "voided_at",
        ],
    )
    op.create_index(op.f("ix_visits_check_in_at_id"), "visits", ["check_in_at", "id"], unique=False)
    op.create_index(
        op.f("ix_visits_doc_number_flight_date"),
        "visits",
        ["doc_number", "flight_date"],
        unique=False,
    )
    op.create_index(
        "ix_visits_flagged",
        "visits",
        ["lounge_id"],
        unique=False,
        postgresql_where=sa.text("flagged"),
    )
    op.create_index(
        op.f("ix_visits_lounge_id_check_in_at_id"),
        "visits",
        ["lounge_id", "check_in_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_visits_not_admitted",
        "visits",
        ["verdict", "check_in_at"],
        unique=False,
        postgresql_where=sa.text("verdict <> 'admitted'"),
    )
    op.create_index(
        "ix_visits_open",
        "visits",
        ["lounge_id"],
        unique=False,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        op.f("ix_visits_partner_id_check_in_at"),
        "visits",
        ["partner_id", "check_in_at"],
        unique=False,
    )
    op.create_index(
        "ix_visits_search_text",
        "visits",
        ["search_text", "partner_id"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_table(
        "billing_adjustments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("billing_period_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount <> 0", name=op.f("ck_billing_adjustments_nonzero_amount")),
        sa.ForeignKeyConstraint(
            ["billing_period_id"],
            ["billing_periods.id"],
            name=op.f("fk_billing_adjustments_billing_period_id"),
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_billing_adjustments_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_billing_adjustments_visit_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_billing_adjustments")),
    )
    op.create_index(
        op.f("ix_billing_adjustments_billing_period_id"),
        "billing_adjustments",
        ["billing_period_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_billing_adjustments_visit_id"), "billing_adjustments", ["visit_id"], unique=False
    )
    op.create_table(
        "write_receipts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "checkOut",
                "reopen",
                "addGuests",
                name="writekind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_write_receipts_visit_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_write_receipts")),
    )
    op.create_index(
        op.f("ix_write_receipts_visit_id"), "write_receipts", ["visit_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_write_receipts_visit_id"), table_name="write_receipts")
    op.drop_table("write_receipts")
    op.drop_index(op.f("ix_billing_adjustments_visit_id"), table_name="billing_adjustments")
    op.drop_index(
        op.f("ix_billing_adjustments_billing_period_id"), table_name="billing_adjustments"
    )
    op.drop_table("billing_adjustments")
    op.drop_index(
        "ix_visits_search_text",
        table_name="visits",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.drop_index(op.f("ix_visits_partner_id_check_in_at"), table_name="visits")
    op.drop_index("ix_visits_open", table_name="visits", postgresql_where=sa.text("state = 'open'"))
    op.drop_index(
        "ix_visits_not_admitted",
        table_name="visits",
        postgresql_where=sa.text("verdict <> 'admitted'"),
    )
    op.drop_index(op.f("ix_visits_lounge_id_check_in_at_id"), table_name="visits")
    op.drop_index("ix_visits_flagged", table_name="visits", postgresql_where=sa.text("flagged"))
    op.drop_index(op.f("ix_visits_doc_number_flight_date"), table_name="visits")
    op.drop_index(op.f("ix_visits_check_in_at_id"), table_name="visits")
    op.drop_index(
        op.f("ix_visits_billing_period_id_check_in_at_id"),
        table_name="visits",
        postgresql_include=[
            "lounge_id",
            "contract_id",
            "visit_rate",
            "guest_fee",
            "guests_free",
            "guests_paid",
            "guest_fee_type",
            "flagged",
            "voided_at",
        ],
    )
    op.drop_index(op.f("ix_visits_agent_id_check_in_at"), table_name="visits")
    op.drop_table("visits")
    op.drop_index(op.f("ix_contract_lounges_lounge_id"), table_name="contract_lounges")
    op.drop_table("contract_lounges")
    op.drop_index(op.f("ix_vouchers_version_id"), table_name="vouchers")
    op.drop_index(op.f("ix_vouchers_partner_id_created_at_code"), table_name="vouchers")
    op.drop_index(
        op.f("ix_vouchers_batch_id"),
        table_name="vouchers",
        postgresql_where=sa.text("batch_id IS NOT NULL"),
    )
    op.drop_table("vouchers")
    op.drop_table("lounge_assignments")
    op.drop_table("invitations")
    op.drop_table("devices")
    op.drop_index(op.f("ix_contracts_partner_id"), table_name="contracts")
    op.drop_table("contracts")
    op.drop_index(op.f("ix_billing_periods_month"), table_name="billing_periods")
    op.drop_table("billing_periods")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(
        "uq_audit_entries_voided_entry",
        table_name="audit_entries",
        postgresql_where=sa.text("entity = 'auditEntry'"),
    )
    op.drop_index(op.f("ix_audit_entries_user_id_at"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_entity_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_entity_at"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_at_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_action_at"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_table("users")
    op.drop_table("partners")
    op.drop_index(op.f("ix_lounges_airport_iata"), table_name="lounges")
    op.drop_table("lounges")
    op.drop_table("job_runs")
    op.drop_index(op.f("ix_flight_statuses_from_airport_date"), table_name="flight_statuses")
    op.drop_table("flight_statuses")
    op.drop_index(op.f("ix_failed_attempts_at"), table_name="failed_attempts")
    op.drop_index(op.f("ix_failed_attempts_account_hash_at"), table_name="failed_attempts")
    op.drop_table("failed_attempts")
    op.drop_table("change_counter")
