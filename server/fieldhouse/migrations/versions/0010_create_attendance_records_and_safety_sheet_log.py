"""Create attendance records and safety sheet log."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "processed_marks",
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("processed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("client_id", name=op.f("pk_processed_marks")),
    )
    op.create_index(
        op.f("ix_processed_marks_processed_at"), "processed_marks", ["processed_at"], unique=False
    )
    op.create_table(
        "attendance_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("occurrence_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column(
            "mark",
            sa.Enum("present", "late", "absent", name="mark", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("taken_by_user_id", sa.Uuid(), nullable=False),
        sa.Column("picked_up_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pickup_adult_name", sa.Text(), nullable=True),
        sa.Column("released_by_user_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["occurrence_id"], ["occurrences.id"], name=op.f("fk_attendance_records_occurrence_id")
        ),
        sa.ForeignKeyConstraint(
            ["person_id"], ["persons.id"], name=op.f("fk_attendance_records_person_id")
        ),
        sa.ForeignKeyConstraint(
            ["released_by_user_id"],
            ["users.id"],
            name=op.f("fk_attendance_records_released_by_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["taken_by_user_id"], ["users.id"], name=op.f("fk_attendance_records_taken_by_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attendance_records")),
        sa.UniqueConstraint(
            "occurrence_id", "person_id", name=op.f("uq_attendance_records_occurrence_id_person_id")
        ),
    )
    op.create_index(
        op.f("ix_attendance_records_person_id"), "attendance_records", ["person_id"], unique=False
    )
    op.create_table(
        "roster_submissions",
        sa.Column("occurrence_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["occurrence_id"], ["occurrences.id"], name=op.f("fk_roster_submissions_occurrence_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_roster_submissions_user_id")
        ),
        sa.PrimaryKeyConstraint("occurrence_id", name=op.f("pk_roster_submissions")),
    )
    op.create_table(
        "safety_sheet_downloads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("occurrence_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("downloaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["occurrence_id"],
            ["occurrences.id"],
            name=op.f("fk_safety_sheet_downloads_occurrence_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_safety_sheet_downloads_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_safety_sheet_downloads")),
    )
    op.create_index(
        op.f("ix_safety_sheet_downloads_downloaded_at"),
        "safety_sheet_downloads",
        ["downloaded_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_safety_sheet_downloads_occurrence_id"),
        "safety_sheet_downloads",
        ["occurrence_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_safety_sheet_downloads_user_id"),
        "safety_sheet_downloads",
        ["user_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_safety_sheet_downloads_user_id"), table_name="safety_sheet_downloads")
    op.drop_index(
        op.f("ix_safety_sheet_downloads_occurrence_id"), table_name="safety_sheet_downloads"
    )
    op.drop_index(
        op.f("ix_safety_sheet_downloads_downloaded_at"), table_name="safety_sheet_downloads"
    )
    op.drop_table("safety_sheet_downloads")
    op.drop_table("roster_submissions")
    op.drop_index(op.f("ix_attendance_records_person_id"), table_name="attendance_records")
    op.drop_table("attendance_records")
    op.drop_index(op.f("ix_processed_marks_processed_at"), table_name="processed_marks")
    op.drop_table("processed_marks")
