"""Create incidents and tasks and record ticket scans."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "done", name="taskstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'done') = (completed_at IS NOT NULL)",
            name=op.f("ck_tasks_completed_if_done"),
        ),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"], name=op.f("fk_tasks_assignee_id")),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_tasks_branch_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
    )
    op.create_index(
        op.f("ix_tasks_assignee_id_status_due_at_id"),
        "tasks",
        ["assignee_id", "status", "due_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tasks_branch_id_due_at"), "tasks", ["branch_id", "due_at"], unique=False
    )
    op.create_table(
        "task_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("is_done", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["task_id"], ["tasks.id"], name=op.f("fk_task_items_task_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_task_items")),
    )
    op.create_index(op.f("ix_task_items_task_id"), "task_items", ["task_id"], unique=False)
    op.create_table(
        "incidents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("occurrence_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "injury",
                "illness",
                "behavior",
                "hazard",
                "property",
                "other",
                name="incidenttype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("people_involved", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "in_review", "closed", name="incidentstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_incidents_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["occurrence_id"],
            ["occurrences.id"],
            name=op.f("fk_incidents_occurrence_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_incidents_reporter_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_incidents")),
        sa.UniqueConstraint(
            "reporter_id", "idempotency_key", name=op.f("uq_incidents_reporter_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_incidents_branch_id_occurred_at_id"),
        "incidents",
        ["branch_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_incidents_branch_id_status_occurred_at_id"),
        "incidents",
        ["branch_id", "status", "occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_incidents_occurrence_id"), "incidents", ["occurrence_id"], unique=False
    )
    op.create_table(
        "incident_notes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "new_status",
            sa.Enum(
                "open", "in_review", "closed", name="incidentstatus", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_incident_notes_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["incident_id"],
            ["incidents.id"],
            name=op.f("fk_incident_notes_incident_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_incident_notes")),
        sa.UniqueConstraint(
            "incident_id",
            "idempotency_key",
            name=op.f("uq_incident_notes_incident_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_incident_notes_author_id"), "incident_notes", ["author_id"], unique=False
    )
    op.create_table(
        "incident_photos",
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["incident_id"],
            ["incidents.id"],
            name=op.f("fk_incident_photos_incident_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["upload_id"], ["uploads.id"], name=op.f("fk_incident_photos_upload_id")
        ),
        sa.PrimaryKeyConstraint("incident_id", "upload_id", name=op.f("pk_incident_photos")),
    )
    op.create_index(
        op.f("ix_incident_photos_upload_id"), "incident_photos", ["upload_id"], unique=False
    )
    op.add_column("tickets", sa.Column("scanned_by_user_id", sa.Uuid(), nullable=True))
    op.add_column("tickets", sa.Column("scan_idempotency_key", sa.Text(), nullable=True))
    op.create_foreign_key(
        op.f("fk_tickets_scanned_by_user_id"), "tickets", "users", ["scanned_by_user_id"], ["id"]
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_tickets_scanned_by_user_id"), "tickets", type_="foreignkey")
    op.drop_column("tickets", "scan_idempotency_key")
    op.drop_column("tickets", "scanned_by_user_id")
    op.drop_index(op.f("ix_incident_photos_upload_id"), table_name="incident_photos")
    op.drop_table("incident_photos")
    op.drop_index(op.f("ix_incident_notes_author_id"), table_name="incident_notes")
    op.drop_table("incident_notes")
    op.drop_index(op.f("ix_incidents_occurrence_id"), table_name="incidents")
    op.drop_index(op.f("ix_incidents_branch_id_status_occurred_at_id"), table_name="incidents")
    op.drop_index(op.f("ix_incidents_branch_id_occurred_at_id"), table_name="incidents")
    op.drop_table("incidents")
    op.drop_index(op.f("ix_task_items_task_id"), table_name="task_items")
    op.drop_table("task_items")
    op.drop_index(op.f("ix_tasks_branch_id_due_at"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_assignee_id_status_due_at_id"), table_name="tasks")
    op.drop_table("tasks")
