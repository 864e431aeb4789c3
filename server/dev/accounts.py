"""The test logins, which the app's tooling reads from the same file."""

import json
from dataclasses import dataclass
from pathlib import Path

ACCOUNTS_PATH = Path(__file__).parents[2] / "dev" / "accounts.json"


@dataclass(frozen=True)
class Account:
    email: str
    password: str


def load_account(key: str) -> Account:
    return Account(**json.loads(ACCOUNTS_PATH.read_text())[key])
