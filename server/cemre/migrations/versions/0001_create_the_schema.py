"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "audit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("operator_key_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_index(
        op.f("ix_audit_events_action_created_at_id"),
        "audit_events",
        ["action", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_created_at_id"), "audit_events", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_events_operator_key_id_created_at_id"),
        "audit_events",
        ["operator_key_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_user_id_created_at_id"),
        "audit_events",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "failure_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_failure_counters")),
    )
    op.create_index(
        op.f("ix_failure_counters_updated_at"), "failure_counters", ["updated_at"], unique=False
    )
    op.create_table(
        "faq_items",
        sa.Column("question", sa.Text(), nullable=False),
        sa.Column("answer", sa.Text(), nullable=False),
        sa.Column("question_en", sa.Text(), nullable=True),
        sa.Column("answer_en", sa.Text(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_faq_items")),
    )
    op.create_table(
        "info_links",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=True),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_info_links")),
    )
    op.create_table(
        "loan_rates",
        sa.Column(
            "purpose",
            sa.Enum(
                "working_capital",
                "machinery",
                "livestock",
                "irrigation",
                "greenhouse",
                "land",
                name="loanpurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("rate", sa.Numeric(precision=7, scale=6), nullable=False),
        sa.Column("bsmv_rate", sa.Numeric(precision=7, scale=6), nullable=False),
        sa.PrimaryKeyConstraint("purpose", name=op.f("pk_loan_rates")),
    )
    op.create_table(
        "merchant_summaries",
        sa.Column("province", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "fertilizer",
                "seed",
                "pesticide",
                "feed",
                "machinery",
                name="merchantcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("merchant_count", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("south", sa.Double(), nullable=False),
        sa.Column("west", sa.Double(), nullable=False),
        sa.Column("north", sa.Double(), nullable=False),
        sa.Column("east", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("province", "category", name=op.f("pk_merchant_summaries")),
    )
    op.create_table(
        "merchants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("merchant_no", sa.Text(), nullable=True),
        sa.Column("natural_key", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "fertilizer",
                "seed",
                "pesticide",
                "feed",
                "machinery",
                name="merchantcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("province", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_merchants")),
        sa.UniqueConstraint("merchant_no", name=op.f("uq_merchants_merchant_no")),
    )
    op.create_index(op.f("ix_merchants_natural_key"), "merchants", ["natural_key"], unique=False)
    op.create_index(op.f("ix_merchants_province_id"), "merchants", ["province", "id"], unique=False)
    op.create_table(
        "news_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("news", "announcement", name="newskind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=True),
        sa.Column("body_en", sa.Text(), nullable=True),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_scheduled", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_news_items")),
    )
    op.create_index(
        op.f("ix_news_items_kind_published_at_id"),
        "news_items",
        ["kind", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_news_items_published_at_id"), "news_items", ["published_at", "id"], unique=False
    )
    op.create_table(
        "operator_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("key_digest", sa.Text(), nullable=False),
        sa.Column("scopes", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operator_keys")),
        sa.UniqueConstraint("key_digest", name=op.f("uq_operator_keys_key_digest")),
    )
    op.create_table(
        "price_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "exchange",
                "wholesale",
                "fertilizer",
                "feed",
                "medicine",
                "meat",
                "milk",
                "eggs",
                "fuel",
                name="marketcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("source_en", sa.Text(), nullable=True),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_items")),
        sa.UniqueConstraint("category", "key", name=op.f("uq_price_items_category_key")),
    )
    op.create_table(
        "radar_frames",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("provider_path", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_radar_frames")),
        sa.UniqueConstraint("at", name=op.f("uq_radar_frames_at")),
    )
    op.create_table(
        "rate_limit_windows",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_windows")),
    )
    op.create_index(
        op.f("ix_rate_limit_windows_ends_at"), "rate_limit_windows", ["ends_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("national_id_hash", sa.Text(), nullable=False),
        sa.Column("customer_no", sa.Text(), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("province", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("must_change_password", sa.Boolean(), nullable=False),
        sa.Column("password_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_blocked", sa.Boolean(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("tr", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("notify_storm", sa.Boolean(), nullable=False),
        sa.Column("notify_spray", sa.Boolean(), nullable=False),
        sa.Column("notify_disease", sa.Boolean(), nullable=False),
        sa.Column("notify_loan", sa.Boolean(), nullable=False),
        sa.Column("default_field_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("customer_no", name=op.f("uq_users_customer_no")),
        sa.UniqueConstraint("national_id_hash", name=op.f("uq_users_national_id_hash")),
    )
    op.create_index(op.f("ix_users_default_field_id"), "users", ["default_field_id"], unique=False)
    op.create_table(
        "weather_cells",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column(
            "forecast", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("refresh_due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("alerts_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_weather_cells")),
    )
    op.create_index(
        op.f("ix_weather_cells_alerts_due_at"), "weather_cells", ["alerts_due_at"], unique=False
    )
    op.create_index(
        op.f("ix_weather_cells_refresh_due_at"), "weather_cells", ["refresh_due_at"], unique=False
    )
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("deposit", "investment", name="accountkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("iban", sa.Text(), nullable=True),
        sa.Column("balance", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_accounts_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
    )
    op.create_index(op.f("ix_accounts_user_id"), "accounts", ["user_id"], unique=False)
    op.create_table(
        "card_loans",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("total_limit", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("used_amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("available_limit", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_card_loans_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_card_loans")),
    )
    op.create_table(
        "challenges",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("sign_in", "drawdown", name="challengepurpose", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_challenges_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challenges")),
    )
    op.create_index(op.f("ix_challenges_created_at"), "challenges", ["created_at"], unique=False)
    op.create_index(op.f("ix_challenges_user_id"), "challenges", ["user_id"], unique=False)
    op.create_table(
        "contact_tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_request_id", sa.Uuid(), nullable=False),
        sa.Column(
            "module",
            sa.Enum(
                "card_loan",
                "banking",
                "fields",
                "budget",
                "markets",
                "news",
                "useful_info",
                "insurance",
                "contact",
                name="appmodule",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "type",
            sa.Enum("request", "suggestion", name="tickettype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "answered", "closed", name="ticketstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("reply", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("mail_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_contact_tickets_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contact_tickets")),
        sa.UniqueConstraint(
            "user_id",
            "client_request_id",
            name=op.f("uq_contact_tickets_user_id_client_request_id"),
        ),
    )
    op.create_index(
        op.f("ix_contact_tickets_mail_due_at"), "contact_tickets", ["mail_due_at"], unique=False
    )
    op.create_index(
        op.f("ix_contact_tickets_status_created_at_id"),
        "contact_tickets",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_contact_tickets_user_id_created_at_id"),
        "contact_tickets",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "device_tokens",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_digest", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_device_tokens_user_id")),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_device_tokens")),
        sa.UniqueConstraint("token_digest", name=op.f("uq_device_tokens_token_digest")),
    )
    op.create_index(
        op.f("ix_device_tokens_expires_at"), "device_tokens", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_device_tokens_user_id"), "device_tokens", ["user_id"], unique=False)
    op.create_table(
        "fields",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "crop",
            sa.Enum(
                "wheat",
                "barley",
                "maize",
                "sunflower",
                "sugar_beet",
                "cotton",
                "potato",
                "tomato",
                "chickpea",
                "lentil",
                "dry_bean",
                "rice",
                "onion",
                "pepper",
                "alfalfa",
                "grape",
                "olive",
                "apple",
                "citrus",
                "hazelnut",
                "other",
                name="crop",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("sowing_date", sa.Date(), nullable=True),
        sa.Column(
            "irrigation",
            sa.Enum(
                "none",
                "drip",
                "sprinkler",
                "flood",
                name="irrigation",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("polygon", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("area_ha", sa.Double(), nullable=False),
        sa.Column("centroid_lat", sa.Double(), nullable=False),
        sa.Column("centroid_lng", sa.Double(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_fields_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fields")),
    )
    op.create_index(op.f("ix_fields_user_id"), "fields", ["user_id"], unique=False)
    op.create_table(
        "policies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("policy_no", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("life", "non_life", name="policytype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("product", sa.Text(), nullable=False),
        sa.Column("insurer", sa.Text(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active", "expired", "cancelled", name="policystatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("premium", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("insured_amount", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_policies_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_policies")),
        sa.UniqueConstraint("user_id", "policy_no", name=op.f("uq_policies_user_id_policy_no")),
    )
    op.create_table(
        "price_quotes",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("quoted_on", sa.Date(), nullable=False),
        sa.Column("price", sa.Numeric(precision=13, scale=4), nullable=False),
        sa.Column("min_price", sa.Numeric(precision=13, scale=4), nullable=True),
        sa.Column("max_price", sa.Numeric(precision=13, scale=4), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("price > 0", name=op.f("ck_price_quotes_positive_price")),
        sa.CheckConstraint(
            "price BETWEEN min_price AND max_price", name=op.f("ck_price_quotes_price_within_range")
        ),
        sa.ForeignKeyConstraint(
            ["item_id"], ["price_items.id"], name=op.f("fk_price_quotes_item_id")
        ),
        sa.PrimaryKeyConstraint("item_id", "quoted_on", name=op.f("pk_price_quotes")),
    )
    op.create_table(
        "products",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("plant", "animal", name="productkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_products_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(op.f("ix_products_user_id"), "products", ["user_id"], unique=False)
    op.create_table(
        "record_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "field",
                "note",
                "product",
                "budget_entry",
                name="recordkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_record_versions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_record_versions")),
        sa.UniqueConstraint(
            "user_id", "revision", name=op.f("uq_record_versions_user_id_revision")
        ),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_expires_at"), "sessions", ["expires_at"], unique=False)
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "snapshot_checkpoints",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("snapshot_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("drawdown_sequence_number", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_snapshot_checkpoints_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_snapshot_checkpoints")),
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "storm",
                "frost",
                "disease",
                "spray_window",
                "loan_status",
                name="alertkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title_tr", sa.Text(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("body_tr", sa.Text(), nullable=False),
        sa.Column("body_en", sa.Text(), nullable=False),
        sa.Column("field_id", sa.Uuid(), nullable=True),
        sa.Column("notify_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["field_id"], ["fields.id"], name=op.f("fk_alerts_field_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_alerts_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    op.create_index(op.f("ix_alerts_expires_at"), "alerts", ["expires_at"], unique=False)
    op.create_index(op.f("ix_alerts_field_id"), "alerts", ["field_id"], unique=False)
    op.create_index(op.f("ix_alerts_user_id"), "alerts", ["user_id"], unique=False)
    op.create_table(
        "budget_entries",
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("field_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum("income", "expense", name="entrytype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("quantity", sa.Double(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_budget_entries_positive_amount")),
        sa.ForeignKeyConstraint(
            ["field_id"], ["fields.id"], name=op.f("fk_budget_entries_field_id")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_budget_entries_product_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_budget_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_budget_entries")),
    )
    op.create_index(
        op.f("ix_budget_entries_field_id"), "budget_entries", ["field_id"], unique=False
    )
    op.create_index(
        op.f("ix_budget_entries_product_id"), "budget_entries", ["product_id"], unique=False
    )
    op.create_index(op.f("ix_budget_entries_user_id"), "budget_entries", ["user_id"], unique=False)
    op.create_table(
        "field_alert_states",
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "storm",
                "frost",
                "disease",
                "spray_window",
                "loan_status",
                name="alertkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("alerted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("hazard_starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("severity", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["field_id"],
            ["fields.id"],
            name=op.f("fk_field_alert_states_field_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("field_id", "kind", name=op.f("pk_field_alert_states")),
    )
    op.create_table(
        "field_analyses",
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("boundary_id", sa.Uuid(), nullable=False),
        sa.Column("cell_id", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "analysing",
                "up_to_date",
                "delayed",
                "unsupported",
                name="analysisstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_id", sa.Uuid(), nullable=True),
        sa.Column("search_start_date", sa.Date(), nullable=False),
        sa.Column("analysed_scene_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["field_id"], ["fields.id"], name=op.f("fk_field_analyses_field_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("field_id", name=op.f("pk_field_analyses")),
    )
    op.create_index(
        op.f("ix_field_analyses_cell_id_due_at"),
        "field_analyses",
        ["cell_id", "due_at"],
        unique=False,
    )
    op.create_index(op.f("ix_field_analyses_due_at"), "field_analyses", ["due_at"], unique=False)
    op.create_table(
        "field_observations",
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("overlay_id", sa.Uuid(), nullable=False),
        sa.Column("health_index", sa.Double(), nullable=False),
        sa.Column("water_stress_index", sa.Double(), nullable=True),
        sa.Column("problem_zones", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "zone_limitation",
            sa.Enum(
                "sparse_canopy",
                "emerging",
                "ripening",
                "small_field",
                "clouds",
                name="limitation",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("is_low_confidence", sa.Boolean(), nullable=False),
        sa.Column("clear_share", sa.Double(), nullable=False),
        sa.Column("scene_processed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["field_id"],
            ["fields.id"],
            name=op.f("fk_field_observations_field_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("field_id", "date", name=op.f("pk_field_observations")),
    )
    op.create_table(
        "field_weather_cells",
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("cell_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["cell_id"], ["weather_cells.id"], name=op.f("fk_field_weather_cells_cell_id")
        ),
        sa.ForeignKeyConstraint(
            ["field_id"],
            ["fields.id"],
            name=op.f("fk_field_weather_cells_field_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("field_id", name=op.f("pk_field_weather_cells")),
    )
    op.create_index(
        op.f("ix_field_weather_cells_cell_id"), "field_weather_cells", ["cell_id"], unique=False
    )
    op.create_table(
        "loan_applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_request_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "working_capital",
                "machinery",
                "livestock",
                "irrigation",
                "greenhouse",
                "land",
                name="loanpurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("term_months", sa.Integer(), nullable=False),
        sa.Column(
            "repayment_plan",
            sa.Enum("monthly", "at_maturity", name="repaymentplan", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("field_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "under_review",
                "approved",
                "rejected",
                "cancelled",
                name="applicationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("alert_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("review_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["field_id"],
            ["fields.id"],
            name=op.f("fk_loan_applications_field_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_loan_applications_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_loan_applications")),
        sa.UniqueConstraint(
            "user_id",
            "client_request_id",
            name=op.f("uq_loan_applications_user_id_client_request_id"),
        ),
    )
    op.create_index(
        op.f("ix_loan_applications_created_at_id"),
        "loan_applications",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_loan_applications_field_id"), "loan_applications", ["field_id"], unique=False
    )
    op.create_index(
        op.f("ix_loan_applications_status_created_at_id"),
        "loan_applications",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_loan_applications_user_id"), "loan_applications", ["user_id"], unique=False
    )
    op.create_index(
        "uq_loan_applications_open_purpose",
        "loan_applications",
        ["user_id", "purpose"],
        unique=True,
        postgresql_where=sa.text("status IN ('submitted', 'under_review')"),
    )
    op.create_table(
        "notes",
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photos", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "tag",
            sa.Enum(
                "pest",
                "disease",
                "weed",
                "nutrient",
                "other",
                name="notetag",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["field_id"], ["fields.id"], name=op.f("fk_notes_field_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notes")),
    )
    op.create_index(op.f("ix_notes_field_id"), "notes", ["field_id"], unique=False)
    op.create_index(op.f("ix_notes_user_id"), "notes", ["user_id"], unique=False)
    op.create_table(
        "loan_offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=True),
        sa.Column(
            "purpose",
            sa.Enum(
                "working_capital",
                "machinery",
                "livestock",
                "irrigation",
                "greenhouse",
                "land",
                name="loanpurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("approved_amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("remaining_amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("rate", sa.Numeric(precision=7, scale=6), nullable=False),
        sa.Column("bsmv_rate", sa.Numeric(precision=7, scale=6), nullable=False),
        sa.Column("term_months", sa.Integer(), nullable=False),
        sa.Column(
            "repayment_plan",
            sa.Enum("monthly", "at_maturity", name="repaymentplan", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("expires_at", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "remaining_amount BETWEEN 0 AND approved_amount",
            name=op.f("ck_loan_offers_remaining_amount"),
        ),
        sa.ForeignKeyConstraint(
            ["application_id"], ["loan_applications.id"], name=op.f("fk_loan_offers_application_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_loan_offers_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_loan_offers")),
        sa.UniqueConstraint("application_id", name=op.f("uq_loan_offers_application_id")),
    )
    op.create_index(op.f("ix_loan_offers_user_id"), "loan_offers", ["user_id"], unique=False)
    op.create_table(
        "note_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("note_id", sa.Uuid(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["note_id"], ["notes.id"], name=op.f("fk_note_photos_note_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_note_photos_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_note_photos")),
        sa.UniqueConstraint("note_id", "photo_id", name=op.f("uq_note_photos_note_id_photo_id")),
    )
    op.create_index(op.f("ix_note_photos_user_id"), "note_photos", ["user_id"], unique=False)
    op.create_table(
        "drawdowns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_request_id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("account_name", sa.Text(), nullable=False),
        sa.Column("account_iban", sa.Text(), nullable=True),
        sa.Column("liability_id", sa.Uuid(), nullable=False),
        sa.Column("account_balance_after", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("offer_remaining_after", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_drawdowns_amount")),
        sa.ForeignKeyConstraint(
            ["offer_id"], ["loan_offers.id"], name=op.f("fk_drawdowns_offer_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_drawdowns_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drawdowns")),
        sa.UniqueConstraint(
            "user_id", "client_request_id", name=op.f("uq_drawdowns_user_id_client_request_id")
        ),
    )
    op.create_index(
        op.f("ix_drawdowns_created_at_id"), "drawdowns", ["created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_drawdowns_offer_id"), "drawdowns", ["offer_id"], unique=False)
    op.create_index(op.f("ix_drawdowns_user_id"), "drawdowns", ["user_id"], unique=False)
    op.create_table(
        "liabilities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product", sa.Text(), nullable=False),
        sa.Column("principal", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("outstanding", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("next_due_date", sa.Date(), nullable=False),
        sa.Column("next_instalment", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("drawdown_id", sa.Uuid(), nullable=True),
        sa.Column(
            "purpose",
            sa.Enum(
                "working_capital",
                "machinery",
                "livestock",
                "irrigation",
                "greenhouse",
                "land",
                name="loanpurpose",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["drawdown_id"], ["drawdowns.id"], name=op.f("fk_liabilities_drawdown_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_liabilities_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_liabilities")),
        sa.UniqueConstraint("drawdown_id", name=op.f("uq_liabilities_drawdown_id")),
    )
    op.create_index(op.f("ix_liabilities_user_id"), "liabilities", ["user_id"], unique=False)
    # users and fields reference each other, so this key is added once both exist.
    op.create_foreign_key(
        "fk_users_default_field_id",
        "users",
        "fields",
        ["default_field_id"],
        ["id"],
        ondelete="SET NULL",
    )


def downgrade() -> None:
    op.drop_constraint("fk_users_default_field_id", "users")
    op.drop_table("liabilities")
    op.drop_table("drawdowns")
    op.drop_table("note_photos")
    op.drop_table("loan_offers")
    op.drop_table("notes")
    op.drop_table("loan_applications")
    op.drop_table("field_weather_cells")
    op.drop_table("field_observations")
    op.drop_table("field_analyses")
    op.drop_table("field_alert_states")
    op.drop_table("budget_entries")
    op.drop_table("alerts")
    op.drop_table("snapshot_checkpoints")
    op.drop_table("sessions")
    op.drop_table("record_versions")
    op.drop_table("products")
    op.drop_table("price_quotes")
    op.drop_table("policies")
    op.drop_table("fields")
    op.drop_table("device_tokens")
    op.drop_table("contact_tickets")
    op.drop_table("challenges")
    op.drop_table("card_loans")
    op.drop_table("accounts")
    op.drop_table("weather_cells")
    op.drop_table("users")
    op.drop_table("rate_limit_windows")
    op.drop_table("radar_frames")
    op.drop_table("price_items")
    op.drop_table("operator_keys")
    op.drop_table("news_items")
    op.drop_table("merchants")
    op.drop_table("merchant_summaries")
    op.drop_table("loan_rates")
    op.drop_table("info_links")
    op.drop_table("faq_items")
    op.drop_table("failure_counters")
    op.drop_table("audit_events")
