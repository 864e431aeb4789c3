"""Index the back office's lists."""

from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.create_index(
        op.f("ix_branch_updates_posted_at"), "branch_updates", ["posted_at"], unique=False
    )
    op.create_index(
        op.f("ix_incidents_status_occurred_at"),
        "incidents",
        ["status", "occurred_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tasks_status_completed_at"), "tasks", ["status", "completed_at"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_tasks_status_completed_at"), table_name="tasks")
    op.drop_index(op.f("ix_incidents_status_occurred_at"), table_name="incidents")
    op.drop_index(op.f("ix_branch_updates_posted_at"), table_name="branch_updates")
