{% extends "details.html" %}

{% block content %}
{{ ui.detail_list([
  ("Household size", "Up to " ~ record.max_household_size),
  ("Members can book", record.features | map("label") | join(", ")),
]) }}
{% call ui.section("Prices") %}
  {% call(price) ui.table(["Applies from", "Billed", "Price", "Joining fee"], prices.list_prices(record.id), "This type has no price, so it can't be sold or billed.", numeric=["Price", "Joining fee"]) %}
    <td>
      {{ price.effective_on | date }}
      {% if price.effective_on > today %}{{ ui.tag("Upcoming", "warning") }}{% endif %}
      {% if price == prices.find_price(record.id, today) %}{{ ui.tag("Current", "success") }}{% endif %}
    </td>
    <td>{{ price.interval | label }}</td>
    <td class="numeric">{{ price.amount_cents | money }}</td>
    <td class="numeric">{{ price.joining_fee_cents | money }}</td>
  {% endcall %}
{% endcall %}
{% endblock %}
