{% extends "list.html" %}
{% import "billing/macros.html" as billing with context %}

{% block subtitle %}Members enter one code for an order when they review it.{% endblock %}
{% block search_hint %}Code{% endblock %}
{% block empty_text %}Add a code that takes a percentage or an amount off programs.{% endblock %}

{% block table %}
{% call(promo_code) ui.table(["Code", "Discount", "Dates", "Status", "Uses"], records, numeric=["Uses"]) %}
  {% set use_count = use_counts[promo_code.id] %}
  <td>{{ ui.record_link("promo-codes", promo_code) }}<small>{{ promo_code.branch }}</small></td>
  <td>{{ billing.promo_discount(promo_code) }}<small>{{ "Chosen programs" if promo_code.offering_ids else "Every program" }}</small></td>
  <td>{{ promo_code.starts_on | date }} to {{ promo_code.ends_on | date }}</td>
  <td>{{ ui.status_tag(promo_code.get_status(use_count)) }}</td>
  <td class="numeric">{{ billing.promo_uses(promo_code, use_count) }}</td>
{% endcall %}
{% endblock %}
