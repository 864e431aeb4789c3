"""Create program groups."""

import sqlalchemy as sa
from alembic import op

revision = "0031"
down_revision = "0030"


def upgrade() -> None:
    op.create_table(
        "program_groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("unit", sa.String(40), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_program_groups_branch_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_program_groups")),
    )
    op.create_index(op.f("ix_program_groups_branch_id"), "program_groups", ["branch_id"])
    op.add_column("offerings", sa.Column("group_id", sa.Uuid(), nullable=True))
    op.create_index(op.f("ix_offerings_group_id"), "offerings", ["group_id"])
    op.create_foreign_key(
        op.f("fk_offerings_group_id"),
        "offerings",
        "program_groups",
        ["group_id"],
        ["id"],
        ondelete="SET NULL",
    )


def downgrade() -> None:
    op.drop_column("offerings", "group_id")
    op.drop_table("program_groups")
