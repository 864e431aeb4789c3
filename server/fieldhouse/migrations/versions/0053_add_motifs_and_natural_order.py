"""Add an offering's motif, and a collation that orders numbers in text by value."""

import sqlalchemy as sa
from alembic import op

revision = "0053"
down_revision = "0052"


def upgrade() -> None:
    op.add_column("offerings", sa.Column("motif", sa.String(40), nullable=True))
    op.execute("CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn-true')")


def downgrade() -> None:
    op.execute("DROP COLLATION natural_order")
    op.drop_column("offerings", "motif")
