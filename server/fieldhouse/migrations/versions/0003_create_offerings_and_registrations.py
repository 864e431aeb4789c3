"""Create offerings and registrations."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    # The exclusion constraint on occurrences compares UUIDs in a GiST index.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "offerings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "program",
                "class",
                "event",
                "rental",
                name="offeringkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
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
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("min_age", sa.Integer(), nullable=True),
        sa.Column("max_age", sa.Integer(), nullable=True),
        sa.Column("membership_type_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("registration_opens_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancel_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("capacity >= 0", name=op.f("ck_offerings_non_negative_capacity")),
        sa.CheckConstraint("min_age <= max_age", name=op.f("ck_offerings_ordered_ages")),
        sa.CheckConstraint("price_cents >= 0", name=op.f("ck_offerings_non_negative_price")),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_offerings_branch_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offerings")),
    )
    op.create_index(
        op.f("ix_offerings_kind_branch_id_starts_at"),
        "offerings",
        ["kind", "branch_id", "starts_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_offerings_kind_starts_at"), "offerings", ["kind", "starts_at"], unique=False
    )
    op.create_index(op.f("ix_offerings_series_id"), "offerings", ["series_id"], unique=False)
    op.create_table(
        "spaces",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("gym", "pool", "court", "room", name="spacetype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_spaces_branch_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_spaces")),
        sa.UniqueConstraint("branch_id", "name", name=op.f("uq_spaces_branch_id_name")),
    )
    op.create_table(
        "occurrences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("offering_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("space_id", sa.Uuid(), nullable=True),
        sa.Column("instructor", sa.Text(), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("space_id"), "="),
            (sa.text("tstzrange(starts_at, ends_at)"), "&&"),
            where=sa.text("cancelled_at IS NULL"),
            using="gist",
            name="ex_occurrences_space_overlap",
        ),
        sa.CheckConstraint("starts_at < ends_at", name=op.f("ck_occurrences_positive_duration")),
        sa.ForeignKeyConstraint(
            ["offering_id"], ["offerings.id"], name=op.f("fk_occurrences_offering_id")
        ),
        sa.ForeignKeyConstraint(["space_id"], ["spaces.id"], name=op.f("fk_occurrences_space_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_occurrences")),
    )
    op.create_index(
        op.f("ix_occurrences_offering_id"), "occurrences", ["offering_id"], unique=False
    )
    op.create_index(op.f("ix_occurrences_starts_at"), "occurrences", ["starts_at"], unique=False)
    op.create_table(
        "registrations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("offering_id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_user_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "pending_payment",
                "confirmed",
                "waitlisted",
                "requested",
                "approved",
                "declined",
                "cancelled",
                name="registrationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("spot_count", sa.Integer(), nullable=False),
        sa.Column("hold_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("waitlist_sequence", sa.Integer(), nullable=True),
        sa.Column("waitlist_offer_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("spot_count > 0", name=op.f("ck_registrations_positive_spot_count")),
        sa.ForeignKeyConstraint(
            ["created_by_user_id"], ["users.id"], name=op.f("fk_registrations_created_by_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["household_id"], ["households.id"], name=op.f("fk_registrations_household_id")
        ),
        sa.ForeignKeyConstraint(
            ["offering_id"], ["offerings.id"], name=op.f("fk_registrations_offering_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_registrations")),
    )
    op.create_index(
        op.f("ix_registrations_hold_expires_at"),
        "registrations",
        ["hold_expires_at"],
        unique=False,
        postgresql_where=sa.text("hold_expires_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_registrations_household_id"), "registrations", ["household_id"], unique=False
    )
    op.create_index(
        op.f("ix_registrations_offering_id_status_waitlist_sequence"),
        "registrations",
        ["offering_id", "status", "waitlist_sequence"],
        unique=False,
    )
    op.create_index(
        "ix_registrations_waitlisted",
        "registrations",
        ["offering_id"],
        unique=False,
        postgresql_where=sa.text("waitlist_sequence IS NOT NULL"),
    )
    op.create_table(
        "staff_assignments",
        sa.Column("occurrence_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["occurrence_id"],
            ["occurrences.id"],
            name=op.f("fk_staff_assignments_occurrence_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_staff_assignments_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("occurrence_id", "user_id", name=op.f("pk_staff_assignments")),
    )
    op.create_index(
        op.f("ix_staff_assignments_user_id"), "staff_assignments", ["user_id"], unique=False
    )
    op.create_table(
        "participants",
        sa.Column("registration_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("offering_id", sa.Uuid(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_participants_positive_quantity")),
        sa.ForeignKeyConstraint(
            ["offering_id"], ["offerings.id"], name=op.f("fk_participants_offering_id")
        ),
        sa.ForeignKeyConstraint(
            ["person_id"], ["persons.id"], name=op.f("fk_participants_person_id")
        ),
        sa.ForeignKeyConstraint(
            ["registration_id"],
            ["registrations.id"],
            name=op.f("fk_participants_registration_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("registration_id", "person_id", name=op.f("pk_participants")),
    )
    op.create_index(op.f("ix_participants_person_id"), "participants", ["person_id"], unique=False)
    op.create_index(
        "uq_participants_active_person",
        "participants",
        ["offering_id", "person_id"],
        unique=True,
        postgresql_where=sa.text("is_active"),
    )


def downgrade() -> None:
    op.drop_index(
        "uq_participants_active_person",
        table_name="participants",
        postgresql_where=sa.text("is_active"),
    )
    op.drop_index(op.f("ix_participants_person_id"), table_name="participants")
    op.drop_table("participants")
    op.drop_index(op.f("ix_staff_assignments_user_id"), table_name="staff_assignments")
    op.drop_table("staff_assignments")
    op.drop_index(
        "ix_registrations_waitlisted",
        table_name="registrations",
        postgresql_where=sa.text("waitlist_sequence IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_registrations_offering_id_status_waitlist_sequence"), table_name="registrations"
    )
    op.drop_index(op.f("ix_registrations_household_id"), table_name="registrations")
    op.drop_index(
        op.f("ix_registrations_hold_expires_at"),
        table_name="registrations",
        postgresql_where=sa.text("hold_expires_at IS NOT NULL"),
    )
    op.drop_table("registrations")
    op.drop_index(op.f("ix_occurrences_starts_at"), table_name="occurrences")
    op.drop_index(op.f("ix_occurrences_offering_id"), table_name="occurrences")
    op.drop_table("occurrences")
    op.drop_table("spaces")
    op.drop_index(op.f("ix_offerings_series_id"), table_name="offerings")
    op.drop_index(op.f("ix_offerings_kind_starts_at"), table_name="offerings")
    op.drop_index(op.f("ix_offerings_kind_branch_id_starts_at"), table_name="offerings")
    op.drop_table("offerings")
