"""What a report shows. A `color` is the suffix of a `.color-*` class in reports.css."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from fieldhouse.admin.reports.values import Value


@dataclass(frozen=True)
class Series:
    name: str
    color: str
    # One for each of the chart's labels.
    values: Sequence[int]


@dataclass(frozen=True)
class Chart:
    """Stacked bars, one for each label."""

    title: str
    labels: Sequence[str]
    series: Sequence[Series]
    # Whether the values are cents.
    is_money: bool = False
    # For labels that are too long to fit below a bar.
    is_horizontal: bool = False


@dataclass(frozen=True)
class TableRow:
    values: Sequence[Value]
    # The link and the color swatch of the first value.
    url: str | None = None
    color: str | None = None
    # The label and URL of a button after the last value.
    action: tuple[str, str] | None = None


@dataclass(frozen=True, kw_only=True)
class Table:
    text_headings: Sequence[str]
    numeric_headings: Sequence[str]
    rows: Sequence[TableRow]
    # One for each numeric heading. An export omits them, so that its columns can be summed.
    totals: Sequence[Value]

    @property
    def headings(self) -> list[str]:
        return [*self.text_headings, *self.numeric_headings]


@dataclass(frozen=True, kw_only=True)
class Report:
    # The headline values by label.
    metrics: Mapping[str, Value]
    chart: Chart
    table: Table
    # The label and URL of the page's primary button.
    action: tuple[str, str] | None = None
