"""Create admin accounts, audit log and search indexes."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"

# Uses only built-in functions, because pg_restore builds indexes with an empty search_path.
CREATE_FOLD_TEXT = r"""
CREATE FUNCTION fold_text(text) RETURNS text LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
AS $$ SELECT lower(regexp_replace(normalize($1, NFD), '[\u0300-\u036f]', '', 'g')) $$
"""


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute(CREATE_FOLD_TEXT)
    op.create_table(
        "admin_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("has_all_branches", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "email = lower(btrim(email))", name=op.f("ck_admin_accounts_normalized_email")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_admin_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_admin_accounts_email")),
    )
    op.create_table(
        "admin_account_branches",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["admin_accounts.id"],
            name=op.f("fk_admin_account_branches_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["branch_id"],
            ["branches.id"],
            name=op.f("fk_admin_account_branches_branch_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "branch_id", name=op.f("pk_admin_account_branches")),
    )
    op.create_table(
        "admin_sessions",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["admin_accounts.id"],
            name=op.f("fk_admin_sessions_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_admin_sessions")),
    )
    op.create_index(
        op.f("ix_admin_sessions_account_id"), "admin_sessions", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_admin_sessions_expires_at"), "admin_sessions", ["expires_at"], unique=False
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column("view_slug", sa.Text(), nullable=True),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column("record_label", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["admin_accounts.id"], name=op.f("fk_audit_entries_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_audit_entries_branch_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_branch_id_created_at"),
        "audit_entries",
        ["branch_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_record_id"), "audit_entries", ["record_id"], unique=False
    )
    op.create_index(
        "ix_audit_entries_search",
        "audit_entries",
        [
            sa.literal_column("fold_text(action)").label("action"),
            sa.literal_column("fold_text(record_label)").label("record_label"),
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"action": "gin_trgm_ops", "record_label": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_households_name_id"), "households", ["name", "id"], unique=False)
    op.create_index(
        "ix_households_search",
        "households",
        [
            sa.literal_column("fold_text(name)").label("name"),
            sa.literal_column("fold_text(number)").label("number"),
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"name": "gin_trgm_ops", "number": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_persons_last_name_first_name_id"),
        "persons",
        ["last_name", "first_name", "id"],
        unique=False,
    )
    op.create_index(
        "ix_persons_search",
        "persons",
        [
            sa.literal_column("fold_text(first_name)").label("first_name"),
            sa.literal_column("fold_text(last_name)").label("last_name"),
            sa.literal_column("fold_text(member_number)").label("member_number"),
            sa.literal_column("fold_text(email)").label("email"),
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={
            "first_name": "gin_trgm_ops",
            "last_name": "gin_trgm_ops",
            "member_number": "gin_trgm_ops",
            "email": "gin_trgm_ops",
        },
    )


def downgrade() -> None:
    op.drop_index(
        "ix_persons_search",
        table_name="persons",
        postgresql_using="gin",
        postgresql_ops={
            "first_name": "gin_trgm_ops",
            "last_name": "gin_trgm_ops",
            "member_number": "gin_trgm_ops",
            "email": "gin_trgm_ops",
        },
    )
    op.drop_index(op.f("ix_persons_last_name_first_name_id"), table_name="persons")
    op.drop_index(
        "ix_households_search",
        table_name="households",
        postgresql_using="gin",
        postgresql_ops={"name": "gin_trgm_ops", "number": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_households_name_id"), table_name="households")
    op.drop_index(
        "ix_audit_entries_search",
        table_name="audit_entries",
        postgresql_using="gin",
        postgresql_ops={"action": "gin_trgm_ops", "record_label": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_audit_entries_record_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_created_at_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_branch_id_created_at"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_admin_sessions_expires_at"), table_name="admin_sessions")
    op.drop_index(op.f("ix_admin_sessions_account_id"), table_name="admin_sessions")
    op.drop_table("admin_sessions")
    op.drop_table("admin_account_branches")
    op.drop_table("admin_accounts")
    op.execute("DROP FUNCTION fold_text")
