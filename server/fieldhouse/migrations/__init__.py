"""Alembic migrations. They live in the package so that an installed wheel can apply them."""
