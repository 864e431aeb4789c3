"""Create member imports."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_table(
        "member_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("branch_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "checking",
                "ready",
                "importing",
                "imported",
                "inviting",
                "invited",
                "failed",
                name="importstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("progress_percent", sa.Integer(), nullable=True),
        sa.Column("outcome_counts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("preview_rows", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("problems", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("problem_count", sa.Integer(), nullable=False),
        sa.Column("pending_invitee_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("invitee_count", sa.Integer(), nullable=False),
        sa.Column("invitation_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member_imports")),
    )
    op.create_index(
        op.f("ix_member_imports_created_at_id"),
        "member_imports",
        ["created_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_member_imports_created_at_id"), table_name="member_imports")
    op.drop_table("member_imports")
