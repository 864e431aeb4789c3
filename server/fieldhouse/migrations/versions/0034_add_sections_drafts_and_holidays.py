"""Add sections, age limits in months, drafts, branch closures and holidays."""

import sqlalchemy as sa
from alembic import op

revision = "0034"
down_revision = "0033"

_LISTING_TABLES = ("class_series", "offerings")
_OVERLAP_CONSTRAINT = "ex_occurrences_space_overlap"


def _replace_overlap_constraint(*further_elements: str) -> None:
    elements = ["space_id WITH =", "tstzrange(starts_at, ends_at) WITH &&", *further_elements]
    op.drop_constraint(_OVERLAP_CONSTRAINT, "occurrences")
    op.execute(
        f"ALTER TABLE occurrences ADD CONSTRAINT {_OVERLAP_CONSTRAINT}"
        f" EXCLUDE USING gist ({', '.join(elements)}) WHERE (cancelled_at IS NULL)"
    )


def _add_flag(table_name: str, column_name: str) -> None:
    op.add_column(
        table_name, sa.Column(column_name, sa.Boolean(), server_default="false", nullable=False)
    )


def _drop_columns(table_name: str, *column_names: str) -> None:
    for column_name in column_names:
        op.drop_column(table_name, column_name)


def upgrade() -> None:
    op.add_column(
        "spaces", sa.Column("section_count", sa.Integer(), server_default="1", nullable=False)
    )
    op.add_column(
        "spaces", sa.Column("section_unit", sa.String(40), server_default="section", nullable=False)
    )
    op.create_check_constraint(
        op.f("ck_spaces_positive_section_count"), "spaces", "section_count > 0"
    )
    op.add_column("occurrences", sa.Column("first_section", sa.Integer()))
    op.add_column("occurrences", sa.Column("last_section", sa.Integer()))
    op.add_column("occurrences", sa.Column("regular_instructor", sa.Text()))
    op.create_check_constraint(
        op.f("ck_occurrences_valid_sections"),
        "occurrences",
        "(first_section IS NULL) = (last_section IS NULL)"
        " AND first_section BETWEEN 1 AND last_section",
    )
    _replace_overlap_constraint("int4range(first_section, last_section, '[]') WITH &&")

    for table_name in _LISTING_TABLES:
        op.add_column(table_name, sa.Column("min_age_months", sa.Integer()))
        op.add_column(table_name, sa.Column("max_age_months", sa.Integer()))
        op.add_column(table_name, sa.Column("publishes_at", sa.DateTime(timezone=True)))
        _add_flag(table_name, "meets_on_holidays")
        _add_flag(table_name, "is_draft")

    _add_flag("rental_terms", "is_approved_instantly")
    op.add_column("rental_terms", sa.Column("section_hourly_cents", sa.Integer()))

    op.add_column("closures", sa.Column("branch_id", sa.Uuid()))
    op.execute(
        "UPDATE closures SET branch_id = spaces.branch_id FROM spaces WHERE spaces.id = space_id"
    )
    op.alter_column("closures", "branch_id", nullable=False)
    op.alter_column("closures", "space_id", nullable=True)
    op.create_foreign_key(
        op.f("fk_closures_branch_id"), "closures", "branches", ["branch_id"], ["id"]
    )
    op.create_index(op.f("ix_closures_branch_id_ends_at"), "closures", ["branch_id", "ends_at"])

    op.create_table(
        "holidays",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.CheckConstraint("first_date <= last_date", name=op.f("ck_holidays_ordered_dates")),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_holidays_branch_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_holidays")),
    )
    op.create_index(op.f("ix_holidays_branch_id_last_date"), "holidays", ["branch_id", "last_date"])


def downgrade() -> None:
    op.drop_table("holidays")
    op.execute("DELETE FROM closures WHERE space_id IS NULL")
    op.alter_column("closures", "space_id", nullable=False)
    _drop_columns("closures", "branch_id")
    _drop_columns("rental_terms", "is_approved_instantly", "section_hourly_cents")
    for table_name in _LISTING_TABLES:
        _drop_columns(table_name, "min_age_months", "max_age_months", "meets_on_holidays")
        _drop_columns(table_name, "is_draft", "publishes_at")
    _replace_overlap_constraint()
    _drop_columns("occurrences", "first_section", "last_section", "regular_instructor")
    _drop_columns("spaces", "section_count", "section_unit")
