"""Create class series."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0015"
down_revision = "0014"

# Each existing series takes its weekdays from all its dates and the rest from its last date.
INSERT_EXISTING_SERIES = """
    INSERT INTO class_series (
        id, branch_id, weekdays, start_time, end_time, last_date, space_id, instructor,
        staff_user_ids, title, description, category, what_to_bring, capacity, min_age, max_age,
        membership_type_ids
    )
    SELECT DISTINCT ON (series_id)
        series_id,
        branch_id,
        ARRAY(
            SELECT DISTINCT extract(isodow FROM sibling.starts_at AT TIME ZONE timezone)::integer
            FROM offerings AS sibling
            WHERE sibling.series_id = offerings.series_id
            ORDER BY 1
        ),
        (offerings.starts_at AT TIME ZONE timezone)::time,
        (offerings.ends_at AT TIME ZONE timezone)::time,
        (offerings.starts_at AT TIME ZONE timezone)::date,
        space_id, instructor, ARRAY[]::uuid[], title, description, category, what_to_bring,
        capacity, min_age, max_age, membership_type_ids
    FROM offerings
    JOIN branches ON branches.id = offerings.branch_id
    JOIN occurrences ON occurrences.offering_id = offerings.id
    WHERE series_id IS NOT NULL
    ORDER BY series_id, offerings.starts_at DESC
"""


def upgrade() -> None:
    op.create_table(
        "class_series",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("weekdays", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=False),
        sa.Column("space_id", sa.Uuid(), nullable=True),
        sa.Column("instructor", sa.Text(), nullable=True),
        sa.Column("staff_user_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("booking_window_days", sa.Integer(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "aquatics",
                "sports",
                "fitness",
                "mind_body",
                "cycling",
                "dance",
                "camps",
                "arts",
                "community",
                name="category",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("what_to_bring", sa.Text(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("min_age", sa.Integer(), nullable=True),
        sa.Column("max_age", sa.Integer(), nullable=True),
        sa.Column("membership_type_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_class_series_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["space_id"], ["spaces.id"], name=op.f("fk_class_series_space_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_class_series")),
    )
    op.create_index(op.f("ix_class_series_branch_id"), "class_series", ["branch_id"], unique=False)
    op.execute(INSERT_EXISTING_SERIES)
    op.create_foreign_key(
        op.f("fk_offerings_series_id"), "offerings", "class_series", ["series_id"], ["id"]
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_offerings_series_id"), "offerings", type_="foreignkey")
    op.drop_index(op.f("ix_class_series_branch_id"), table_name="class_series")
    op.drop_table("class_series")
