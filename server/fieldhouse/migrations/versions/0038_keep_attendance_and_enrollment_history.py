"""Keep attendance and enrollment history, and create absence reports and announcements."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0038"
down_revision = "0037"

BACKFILL_STATEMENTS = (
    """
    UPDATE attendance_records SET
        revision = CASE WHEN picked_up_at IS NULL THEN 1 ELSE 2 END,
        pickup_id = CASE WHEN picked_up_at IS NOT NULL THEN gen_random_uuid() END
    """,
    """
    INSERT INTO attendance_events
        (id, occurrence_id, person_id, revision, type, mark, occurred_at, user_id, adult_name)
    SELECT id, occurrence_id, person_id, 1, 'mark', mark, taken_at, taken_by_user_id, NULL
    FROM attendance_records
    UNION ALL
    SELECT pickup_id, occurrence_id, person_id, 2, 'pickup', 'present', picked_up_at,
        released_by_user_id, pickup_adult_name
    FROM attendance_records WHERE pickup_id IS NOT NULL
    """,
    # Only the front desk can register someone after the start, and that confirms at once.
    """
    UPDATE participants SET enrolled_at = registrations.created_at
    FROM registrations JOIN offerings ON offerings.id = registrations.offering_id
    WHERE registrations.id = participants.registration_id AND registrations.state = 'confirmed'
        AND registrations.created_at > offerings.starts_at
    """,
    """
    INSERT INTO past_enrollments (id, registration_id, offering_id, person_id, ended_at)
    SELECT gen_random_uuid(), registrations.id, offerings.id, person_id, offerings.cancelled_at
    FROM registrations
    JOIN offerings ON offerings.id = registrations.offering_id
    JOIN participants ON participants.registration_id = registrations.id
    WHERE state_at_offering_cancellation = 'confirmed' AND offerings.cancelled_at IS NOT NULL
    """,
    # The time of an earlier withdrawal was not stored, so the span of the marks replaces it.
    """
    INSERT INTO past_enrollments
        (id, registration_id, offering_id, person_id, enrolled_at, ended_at)
    SELECT DISTINCT ON (attended.offering_id, attended.person_id)
        gen_random_uuid(), registrations.id, attended.*
    FROM (
        SELECT offering_id, person_id, min(starts_at), max(starts_at)
        FROM attendance_records JOIN occurrences ON occurrences.id = occurrence_id
        GROUP BY offering_id, person_id
    ) AS attended
    JOIN persons ON persons.id = attended.person_id
    JOIN registrations ON registrations.offering_id = attended.offering_id
        AND registrations.household_id = persons.household_id
    WHERE NOT EXISTS (
        SELECT FROM participants WHERE is_active
            AND (offering_id, person_id) = (attended.offering_id, attended.person_id)
    ) AND NOT EXISTS (
        SELECT FROM past_enrollments
        WHERE (offering_id, person_id) = (attended.offering_id, attended.person_id)
    )
    ORDER BY attended.offering_id, attended.person_id, registrations.created_at
    """,
)


def upgrade() -> None:
    _create_attendance_events()
    _create_absence_reports()
    _create_past_enrollments()
    _create_announcements()
    op.add_column("participants", sa.Column("enrolled_at", sa.DateTime(timezone=True)))
    op.alter_column("attendance_records", "mark", nullable=True)
    op.add_column(
        "attendance_records",
        sa.Column("revision", sa.Integer(), server_default="0", nullable=False),
    )
    op.add_column("attendance_records", sa.Column("pickup_id", sa.Uuid()))
    op.add_column(
        "attendance_records",
        sa.Column("is_pickup_flagged", sa.Boolean(), server_default="false", nullable=False),
    )
    for statement in BACKFILL_STATEMENTS:
        op.execute(statement)


def downgrade() -> None:
    for name in ("is_pickup_flagged", "pickup_id", "revision"):
        op.drop_column("attendance_records", name)
    op.execute("DELETE FROM attendance_records WHERE mark IS NULL")
    op.alter_column("attendance_records", "mark", nullable=False)
    op.drop_column("participants", "enrolled_at")
    for name in ("announcements", "past_enrollments", "absence_reports", "attendance_events"):
        op.drop_table(name)


def _create_attendance_events() -> None:
    op.create_table(
        "attendance_events",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("occurrence_id", sa.Uuid(), sa.ForeignKey("occurrences.id"), nullable=False),
        sa.Column("person_id", sa.Uuid(), sa.ForeignKey("persons.id"), nullable=False, index=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("mark", sa.String(40)),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("adult_name", sa.Text()),
        sa.Column("is_flagged", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("undone_pickup_id", sa.Uuid()),
        sa.Column("reason", sa.Text()),
        sa.UniqueConstraint("occurrence_id", "person_id", "revision"),
    )
    op.create_index(
        "ix_attendance_events_irregular",
        "attendance_events",
        ["occurred_at"],
        postgresql_where=sa.text("is_flagged OR undone_pickup_id IS NOT NULL"),
    )


def _create_absence_reports() -> None:
    op.create_table(
        "absence_reports",
        sa.Column(
            "occurrence_id",
            sa.Uuid(),
            sa.ForeignKey("occurrences.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "person_id", sa.Uuid(), sa.ForeignKey("persons.id"), primary_key=True, index=True
        ),
        sa.Column("note", sa.Text(), nullable=False),
    )


def _create_past_enrollments() -> None:
    op.create_table(
        "past_enrollments",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "registration_id",
            sa.Uuid(),
            sa.ForeignKey("registrations.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column(
            "offering_id", sa.Uuid(), sa.ForeignKey("offerings.id"), nullable=False, index=True
        ),
        sa.Column("person_id", sa.Uuid(), sa.ForeignKey("persons.id"), nullable=False),
        sa.Column("enrolled_at", sa.DateTime(timezone=True)),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
    )


def _create_announcements() -> None:
    op.create_table(
        "announcements",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("branch_id", sa.Uuid(), sa.ForeignKey("branches.id"), nullable=False),
        sa.Column(
            "occurrence_id",
            sa.Uuid(),
            sa.ForeignKey("occurrences.id", ondelete="SET NULL"),
            index=True,
        ),
        sa.Column("author_id", sa.Uuid(), sa.ForeignKey("users.id")),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("spanish_body", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reached_count", sa.Integer(), nullable=False),
        sa.Column("unreached_person_ids", ARRAY(sa.Uuid()), nullable=False),
    )
    op.create_index(
        op.f("ix_announcements_branch_id_sent_at"), "announcements", ["branch_id", "sent_at"]
    )
