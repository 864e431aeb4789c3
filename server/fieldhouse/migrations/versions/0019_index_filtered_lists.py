"""Index filtered lists."""

from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.create_index(
        op.f("ix_households_branch_id_name_id"),
        "households",
        ["branch_id", "name", "id"],
        unique=False,
    )
    op.drop_index(op.f("ix_offerings_kind_branch_id_starts_at"), table_name="offerings")
    op.drop_index(op.f("ix_offerings_kind_starts_at"), table_name="offerings")
    op.create_index(
        op.f("ix_offerings_kind_branch_id_starts_at_ends_at"),
        "offerings",
        ["kind", "branch_id", "starts_at", "ends_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_offerings_kind_starts_at_ends_at"),
        "offerings",
        ["kind", "starts_at", "ends_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_registrations_status_created_at"),
        "registrations",
        ["status", "created_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_registrations_status_created_at"), table_name="registrations")
    op.drop_index(op.f("ix_offerings_kind_starts_at_ends_at"), table_name="offerings")
    op.drop_index(op.f("ix_offerings_kind_branch_id_starts_at_ends_at"), table_name="offerings")
    op.create_index(
        op.f("ix_offerings_kind_starts_at"), "offerings", ["kind", "starts_at"], unique=False
    )
    op.create_index(
        op.f("ix_offerings_kind_branch_id_starts_at"),
        "offerings",
        ["kind", "branch_id", "starts_at"],
        unique=False,
    )
    op.drop_index(op.f("ix_households_branch_id_name_id"), table_name="households")
