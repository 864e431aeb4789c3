"""Create the digests by which a member import recognizes an erased person."""

import sqlalchemy as sa
from alembic import op

revision = "0059"
down_revision = "0058"


def upgrade() -> None:
    op.create_table("erasure_digests", sa.Column("digest", sa.LargeBinary(), primary_key=True))


def downgrade() -> None:
    op.drop_table("erasure_digests")
