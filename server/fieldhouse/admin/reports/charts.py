"""Charts as inline SVG, drawn by pygal and styled by reports.css."""

from math import ceil
from xml.etree.ElementTree import Element

from fieldhouse.admin.reports.content import Chart, Series
from fieldhouse.admin.reports.values import Money, abbreviate_money, format_value

# In pixels. SVG text scales with its chart, so a phone gets a separate drawing.
WIDTH_BY_LAYOUT = {"wide": 960, "narrow": 300}
HEIGHT = 260
HORIZONTAL_BAR_HEIGHT = 36
MIN_LABEL_WIDTH = 64


def render_chart(chart: Chart, currency: str) -> dict[str, str]:
    """Return the SVG markup for each layout, with all text escaped."""
    return {
        layout: _render_svg(chart, currency, width) for layout, width in WIDTH_BY_LAYOUT.items()
    }


def _render_svg(chart: Chart, currency: str, width: int) -> str:
    # Imported on first use, because pygal scans every installed package for plugins.
    import pygal

    def format_tick(value: float) -> str:
        return abbreviate_money(round(value), currency) if chart.is_money else f"{value:,.0f}"

    config = pygal.Config(
        width=width,
        margin=8,
        margin_right=20,
        show_legend=False,
        order_min=0,
        min_scale=2,
        max_scale=5,
        truncate_label=16,
        value_formatter=format_tick,
        style=pygal.style.Style(label_font_size=12, major_label_font_size=12),
        css=[],
        js=[],
        disable_xml_declaration=True,
    )
    indexes = list(range(len(chart.labels)))
    if chart.is_horizontal:
        height = HORIZONTAL_BAR_HEIGHT * (len(indexes) + 1)
        graph = pygal.HorizontalStackedBar(config, height=height)
        # pygal draws horizontal bars from the bottom up.
        indexes.reverse()
    else:
        label_step = ceil(len(indexes) * MIN_LABEL_WIDTH / width)
        graph = pygal.StackedBar(
            config, height=HEIGHT, x_labels_major_every=label_step, show_minor_x_labels=False
        )
    graph.x_labels = [chart.labels[index] for index in indexes]
    for series in chart.series:
        graph.add(series.name, [_build_bar(chart, series, index, currency) for index in indexes])
    graph.add_xml_filter(lambda root: _set_series_colors(root, chart))
    graph.add_xml_filter(_remove_inline_code)
    return str(graph.render())


def _build_bar(chart: Chart, series: Series, index: int, currency: str) -> dict[str, object]:
    value = series.values[index]
    text = format_value(Money(value) if chart.is_money else abs(value), currency)
    return {"value": value, "tooltip": f"{chart.labels[index]} · {series.name}: {text}"}


def _set_series_colors(root: Element, chart: Chart) -> Element:
    """Replace pygal's numbered classes with the color class of each series."""
    for index, series in enumerate(chart.series):
        for group in root.findall(f".//g[@class='series serie-{index} color-{index}']"):
            group.set("class", f"color-{series.color}")
    return root


def _remove_inline_code(root: Element) -> Element:
    """Remove what the content security policy refuses, and pygal's default title."""
    for element in (*root.findall("defs"), *root.findall("title")):
        root.remove(element)
    for element in root.findall(".//*[@style]"):
        del element.attrib["style"]
    return root
