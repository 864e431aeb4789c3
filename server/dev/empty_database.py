"""Recreate the empty database of the production end-to-end test, and print its URL."""

from dev.databases import (
    create_database,
    drop_database,
    get_database_name,
    get_database_url,
    replace_database_name,
)


def main() -> None:
    base_url = get_database_url()
    database_url = replace_database_name(base_url, f"{get_database_name(base_url)}_e2e_production")
    drop_database(database_url)
    create_database(database_url)
    print(database_url)


if __name__ == "__main__":
    main()
