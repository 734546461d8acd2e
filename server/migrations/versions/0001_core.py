"""Create the core tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "company",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), server_default="", nullable=False),
        sa.Column("logo_url", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), server_default="", nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("gstin", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), server_default="Asia/Kolkata", nullable=False),
        sa.Column("default_terms", sa.Text(), server_default="", nullable=False),
        sa.Column("default_validity_days", sa.Integer(), server_default="30", nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_company_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_company")),
    )
    op.create_table(
        "document_writes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("write_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("conflict", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_document_writes")),
    )
    op.create_index(
        op.f("ix_document_writes_document_id"), "document_writes", ["document_id"], unique=False
    )
    op.create_table(
        "products",
        sa.Column("model_no", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("wattage", sa.Double(), nullable=True),
        sa.Column("cct", sa.Text(), nullable=False),
        sa.Column("dimensions", sa.Text(), nullable=False),
        sa.Column("cut_out", sa.Text(), nullable=False),
        sa.Column("beam_angle", sa.Text(), nullable=False),
        sa.Column("ip_rating", sa.Text(), nullable=False),
        sa.Column("extra_specs", sa.JSON(), nullable=False),
        sa.Column("price", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("hsn_code", sa.Text(), nullable=True),
        sa.Column("gst_rate", sa.Integer(), nullable=False),
        sa.Column("catalog_image_urls", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("render_image_urls", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint("gst_rate IN (0, 5, 12, 18, 28)", name=op.f("ck_products_gst_rate")),
        sa.CheckConstraint("price >= 0", name=op.f("ck_products_price")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(op.f("ix_products_revision_id"), "products", ["revision", "id"], unique=False)
    op.create_index(
        "uq_products_model_no",
        "products",
        [sa.literal_column("lower(model_no)")],
        unique=True,
        postgresql_where=sa.text("NOT deleted"),
    )
    op.create_table(
        "sync_revisions",
        sa.Column("revision", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("token", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("revision", name=op.f("pk_sync_revisions")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("quote_prefix", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("role IN ('admin', 'member')", name=op.f("ck_users_role")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("quote_prefix", name=op.f("uq_users_quote_prefix")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("authenticated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "baskets",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("product_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint("id = owner_id", name=op.f("ck_baskets_id_is_owner_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_baskets_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_baskets")),
    )
    op.create_table(
        "customers",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("gstin", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("source_contact_id", sa.Text(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_customers_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customers")),
    )
    op.create_index(
        op.f("ix_customers_owner_id_revision_id"),
        "customers",
        ["owner_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "document_removals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_document_removals_owner_id")
        ),
        sa.PrimaryKeyConstraint("id", "owner_id", name=op.f("pk_document_removals")),
    )
    op.create_index(
        op.f("ix_document_removals_owner_id_revision_id"),
        "document_removals",
        ["owner_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "email_jobs",
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text_body", sa.Text(), nullable=False),
        sa.Column("html_body", sa.Text(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_state", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("heartbeat_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_email_jobs_recipient_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_jobs")),
    )
    op.create_table(
        "quotations",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("state_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("quote_discount_pct", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("terms", sa.Text(), nullable=False),
        sa.Column("valid_until", sa.Date(), nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("discount_total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("tax_total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("grand_total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("earlier_version_count", sa.Integer(), nullable=False),
        sa.Column("share_token", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("first_opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("open_count", sa.Integer(), nullable=False),
        sa.Column("response_kind", sa.Text(), nullable=True),
        sa.Column("response_note", sa.Text(), nullable=True),
        sa.Column("response_version", sa.Integer(), nullable=True),
        sa.Column("response_grand_total", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("response_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "NOT deleted OR state = 'draft'", name=op.f("ck_quotations_only_drafts_are_deleted")
        ),
        sa.CheckConstraint(
            "response_kind IN ('accepted', 'changesRequested')",
            name=op.f("ck_quotations_response_kind"),
        ),
        sa.CheckConstraint(
            "state IN ('draft', 'sent', 'viewed', 'won', 'lost')", name=op.f("ck_quotations_state")
        ),
        sa.CheckConstraint(
            "quote_discount_pct BETWEEN 0 AND 100", name=op.f("ck_quotations_quote_discount_pct")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_quotations_customer_id")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_quotations_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotations")),
        sa.UniqueConstraint("number", name=op.f("uq_quotations_number")),
    )
    op.create_index(op.f("ix_quotations_customer_id"), "quotations", ["customer_id"], unique=False)
    op.create_index(
        op.f("ix_quotations_owner_id_revision_id"),
        "quotations",
        ["owner_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "quotation_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("quotation_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("grand_total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "reason IN ('conflict', 'sharedEdit')", name=op.f("ck_quotation_versions_reason")
        ),
        sa.ForeignKeyConstraint(
            ["quotation_id"],
            ["quotations.id"],
            name=op.f("fk_quotation_versions_quotation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotation_versions")),
    )
    op.create_index(
        op.f("ix_quotation_versions_quotation_id"),
        "quotation_versions",
        ["quotation_id"],
        unique=False,
    )
    op.create_table(
        "quote_items",
        sa.Column("quotation_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column("name_snapshot", sa.Text(), nullable=False),
        sa.Column("model_no_snapshot", sa.Text(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("discount_pct", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("gst_rate", sa.Integer(), nullable=False),
        sa.Column("line_total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("room", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("brand", sa.Text(), nullable=True),
        sa.Column("hsn_code", sa.Text(), nullable=True),
        sa.Column("catalog_price", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("image_urls", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("specs", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.CheckConstraint(
            "discount_pct BETWEEN 0 AND 100", name=op.f("ck_quote_items_discount_pct")
        ),
        sa.CheckConstraint("gst_rate IN (0, 5, 12, 18, 28)", name=op.f("ck_quote_items_gst_rate")),
        sa.CheckConstraint("qty BETWEEN 1 AND 9999", name=op.f("ck_quote_items_qty")),
        sa.CheckConstraint("unit_price >= 0", name=op.f("ck_quote_items_unit_price")),
        sa.ForeignKeyConstraint(
            ["quotation_id"],
            ["quotations.id"],
            name=op.f("fk_quote_items_quotation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("quotation_id", "id", name=op.f("pk_quote_items")),
    )
    op.execute("INSERT INTO company (id) VALUES (1)")


def downgrade() -> None:
    op.drop_table("quote_items")
    op.drop_index(op.f("ix_quotation_versions_quotation_id"), table_name="quotation_versions")
    op.drop_table("quotation_versions")
    op.drop_index(op.f("ix_quotations_owner_id_revision_id"), table_name="quotations")
    op.drop_index(op.f("ix_quotations_customer_id"), table_name="quotations")
    op.drop_table("quotations")
    op.drop_table("email_jobs")
    op.drop_index(op.f("ix_document_removals_owner_id_revision_id"), table_name="document_removals")
    op.drop_table("document_removals")
    op.drop_index(op.f("ix_customers_owner_id_revision_id"), table_name="customers")
    op.drop_table("customers")
    op.drop_table("baskets")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("sync_revisions")
    op.drop_index(
        "uq_products_model_no", table_name="products", postgresql_where=sa.text("NOT deleted")
    )
    op.drop_index(op.f("ix_products_revision_id"), table_name="products")
    op.drop_table("products")
    op.drop_index(op.f("ix_document_writes_document_id"), table_name="document_writes")
    op.drop_table("document_writes")
    op.drop_table("company")
