"""Store and index what the back office's lists of sessions, downloads and people filter by."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0064"
down_revision = "0063"

PERSON_INDEX_NAME = "ix_persons_last_name_first_name_id"
PERSON_INDEX_COLUMNS = ["last_name", "first_name", "id"]

OCCURRENCE_COLUMN_TYPES: dict[str, sa.types.TypeEngine[Any]] = {
    "offering_kind": sa.String(40),
    "offering_branch_id": sa.Uuid(),
    "search_text": sa.Text(),
}

# FOR SHARE waits for an uncommitted change of title, whose own trigger cannot see a new occurrence.
CREATE_SET_FUNCTION = """
CREATE FUNCTION set_occurrence_list_columns() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT kind, branch_id, concat(build_search_text(title), build_search_text(NEW.instructor))
    INTO NEW.offering_kind, NEW.offering_branch_id, NEW.search_text
    FROM offerings WHERE id = NEW.offering_id FOR SHARE;
    RETURN NEW;
END
$$
"""
CREATE_SET_TRIGGER = """
CREATE TRIGGER set_occurrence_list_columns
BEFORE INSERT OR UPDATE OF offering_id, instructor, search_text ON occurrences
FOR EACH ROW EXECUTE FUNCTION set_occurrence_list_columns()
"""
# Assigning search_text runs set_occurrence_list_columns, which sets all three columns.
CREATE_UPDATE_FUNCTION = """
CREATE FUNCTION update_occurrence_list_columns() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE occurrences SET search_text = '' WHERE offering_id = NEW.id;
    RETURN NULL;
END
$$
"""
CREATE_UPDATE_TRIGGER = """
CREATE TRIGGER update_occurrence_list_columns AFTER UPDATE OF kind, branch_id, title ON offerings
FOR EACH ROW WHEN ((NEW.kind, NEW.branch_id, NEW.title) <> (OLD.kind, OLD.branch_id, OLD.title))
EXECUTE FUNCTION update_occurrence_list_columns()
"""


def upgrade() -> None:
    for name, column_type in OCCURRENCE_COLUMN_TYPES.items():
        op.add_column("occurrences", sa.Column(name, column_type))
    op.execute(CREATE_SET_FUNCTION)
    op.execute(CREATE_SET_TRIGGER)
    op.execute(CREATE_UPDATE_FUNCTION)
    op.execute(CREATE_UPDATE_TRIGGER)
    op.execute("UPDATE occurrences SET search_text = ''")
    for name in OCCURRENCE_COLUMN_TYPES:
        op.alter_column("occurrences", name, nullable=False)
    op.create_index(
        "ix_occurrences_search_text",
        "occurrences",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )

    op.add_column(
        "safety_sheet_downloads", sa.Column("branch_id", sa.Uuid(), sa.ForeignKey("branches.id"))
    )
    op.execute(
        "UPDATE safety_sheet_downloads SET branch_id = offerings.branch_id"
        " FROM occurrences JOIN offerings ON offerings.id = offering_id"
        " WHERE occurrences.id = occurrence_id"
    )
    op.alter_column("safety_sheet_downloads", "branch_id", nullable=False)
    op.create_index(
        "ix_safety_sheet_downloads_branch_id_downloaded_at",
        "safety_sheet_downloads",
        ["branch_id", "downloaded_at"],
    )

    op.drop_index(PERSON_INDEX_NAME, "persons")
    op.create_index(
        PERSON_INDEX_NAME,
        "persons",
        PERSON_INDEX_COLUMNS,
        postgresql_include=["household_id", "removed_at"],
    )


def downgrade() -> None:
    op.drop_index(PERSON_INDEX_NAME, "persons")
    op.create_index(PERSON_INDEX_NAME, "persons", PERSON_INDEX_COLUMNS)
    op.drop_column("safety_sheet_downloads", "branch_id")
    op.execute("DROP FUNCTION update_occurrence_list_columns, set_occurrence_list_columns CASCADE")
    for name in OCCURRENCE_COLUMN_TYPES:
        op.drop_column("occurrences", name)
