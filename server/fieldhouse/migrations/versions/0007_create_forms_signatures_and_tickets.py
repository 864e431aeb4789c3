"""Create forms, signatures and tickets."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "forms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("is_annual", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_forms_branch_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_forms")),
    )
    op.create_index(op.f("ix_forms_branch_id"), "forms", ["branch_id"], unique=False)
    op.create_table(
        "form_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("form_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("questions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["form_id"], ["forms.id"], name=op.f("fk_form_versions_form_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_form_versions")),
        sa.UniqueConstraint("form_id", "version", name=op.f("uq_form_versions_form_id_version")),
    )
    op.create_table(
        "offering_forms",
        sa.Column("offering_id", sa.Uuid(), nullable=False),
        sa.Column("form_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["form_id"], ["forms.id"], name=op.f("fk_offering_forms_form_id")),
        sa.ForeignKeyConstraint(
            ["offering_id"],
            ["offerings.id"],
            name=op.f("fk_offering_forms_offering_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("offering_id", "form_id", name=op.f("pk_offering_forms")),
    )
    op.create_index(op.f("ix_offering_forms_form_id"), "offering_forms", ["form_id"], unique=False)
    op.create_table(
        "form_signatures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("registration_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("form_version_id", sa.Uuid(), nullable=False),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("signed_name", sa.Text(), nullable=False),
        sa.Column("signed_by_user_id", sa.Uuid(), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["form_version_id"],
            ["form_versions.id"],
            name=op.f("fk_form_signatures_form_version_id"),
        ),
        sa.ForeignKeyConstraint(
            ["person_id"], ["persons.id"], name=op.f("fk_form_signatures_person_id")
        ),
        sa.ForeignKeyConstraint(
            ["registration_id"],
            ["registrations.id"],
            name=op.f("fk_form_signatures_registration_id"),
        ),
        sa.ForeignKeyConstraint(
            ["signed_by_user_id"],
            ["users.id"],
            name=op.f("fk_form_signatures_signed_by_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_form_signatures")),
    )
    op.create_index(
        op.f("ix_form_signatures_form_version_id"),
        "form_signatures",
        ["form_version_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_form_signatures_person_id"), "form_signatures", ["person_id"], unique=False
    )
    op.create_index(
        op.f("ix_form_signatures_registration_id"),
        "form_signatures",
        ["registration_id"],
        unique=False,
    )
    op.create_table(
        "health_confirmations",
        sa.Column("registration_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["person_id"], ["persons.id"], name=op.f("fk_health_confirmations_person_id")
        ),
        sa.ForeignKeyConstraint(
            ["registration_id"],
            ["registrations.id"],
            name=op.f("fk_health_confirmations_registration_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "registration_id", "person_id", name=op.f("pk_health_confirmations")
        ),
    )
    op.create_table(
        "tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("registration_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("scanned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["person_id"], ["persons.id"], name=op.f("fk_tickets_person_id")),
        sa.ForeignKeyConstraint(
            ["registration_id"],
            ["registrations.id"],
            name=op.f("fk_tickets_registration_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tickets")),
        sa.UniqueConstraint("code", name=op.f("uq_tickets_code")),
    )
    op.create_index(
        op.f("ix_tickets_registration_id"), "tickets", ["registration_id"], unique=False
    )
    op.add_column("offerings", sa.Column("photo_id", sa.Uuid(), nullable=True))
    op.create_index(op.f("ix_offerings_photo_id"), "offerings", ["photo_id"], unique=False)
    op.create_foreign_key(
        op.f("fk_offerings_photo_id"), "offerings", "uploads", ["photo_id"], ["id"]
    )
    op.add_column(
        "registrations",
        sa.Column("suspended_hold_expires_at", sa.DateTime(timezone=True), nullable=True),
    )
    op.add_column("registrations", sa.Column("agreed_price_cents", sa.Integer(), nullable=True))
    op.add_column("registrations", sa.Column("invoice_id", sa.Uuid(), nullable=True))
    op.create_index(
        op.f("ix_registrations_invoice_id"), "registrations", ["invoice_id"], unique=False
    )
    op.create_foreign_key(
        op.f("fk_registrations_invoice_id"), "registrations", "invoices", ["invoice_id"], ["id"]
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_registrations_invoice_id"), "registrations", type_="foreignkey")
    op.drop_index(op.f("ix_registrations_invoice_id"), table_name="registrations")
    op.drop_column("registrations", "invoice_id")
    op.drop_column("registrations", "agreed_price_cents")
    op.drop_column("registrations", "suspended_hold_expires_at")
    op.drop_constraint(op.f("fk_offerings_photo_id"), "offerings", type_="foreignkey")
    op.drop_index(op.f("ix_offerings_photo_id"), table_name="offerings")
    op.drop_column("offerings", "photo_id")
    op.drop_index(op.f("ix_tickets_registration_id"), table_name="tickets")
    op.drop_table("tickets")
    op.drop_table("health_confirmations")
    op.drop_index(op.f("ix_form_signatures_registration_id"), table_name="form_signatures")
    op.drop_index(op.f("ix_form_signatures_person_id"), table_name="form_signatures")
    op.drop_index(op.f("ix_form_signatures_form_version_id"), table_name="form_signatures")
    op.drop_table("form_signatures")
    op.drop_index(op.f("ix_offering_forms_form_id"), table_name="offering_forms")
    op.drop_table("offering_forms")
    op.drop_table("form_versions")
    op.drop_index(op.f("ix_forms_branch_id"), table_name="forms")
    op.drop_table("forms")
