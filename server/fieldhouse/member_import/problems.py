"""Reasons for refusing a member file. Their messages are written for the admin."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from fieldhouse.core.errors import ApplicationError
from fieldhouse.member_import.columns import Column

_MAX_QUOTED_LENGTH = 60


@dataclass(frozen=True)
class Problem:
    message: str
    # Counted as a spreadsheet program does, including the heading and empty rows.
    row_number: int | None = None
    column: Column | None = None

    def __str__(self) -> str:
        if self.row_number is None:
            return self.message
        column = f", {self.column}" if self.column else ""
        return f"Row {self.row_number}{column}: {self.message}"


FILE_TOO_LARGE = Problem("The file is too large. Split it by household into files under 10 MB.")


class InvalidFileError(Exception):
    def __init__(self, problems: Iterable[Problem]) -> None:
        self.problems = sorted(problems, key=lambda problem: problem.row_number or 0)
        super().__init__(f"member file refused, problem count: {len(self.problems)}")


class InvalidCellError(Exception):
    """Raised by a cell's parser; the caller adds the row and the column."""


def create_cell_error(row_number: int, column: Column, message: str) -> InvalidFileError:
    return InvalidFileError([Problem(message, row_number, column)])


@contextmanager
def locate_errors(row_number: int, column: Column) -> Iterator[None]:
    """Convert a parser's or a household rule's error to InvalidFileError for one cell."""
    try:
        yield
    except InvalidCellError as error:
        raise create_cell_error(row_number, column, str(error)) from None
    except ApplicationError as error:
        raise create_cell_error(row_number, column, str(error.message)) from None


def quote_value(value: str) -> str:
    suffix = "…" if len(value) > _MAX_QUOTED_LENGTH else ""
    return f"“{value[:_MAX_QUOTED_LENGTH]}{suffix}”"
