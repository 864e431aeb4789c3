{% extends "details.html" %}
{% import "billing/macros.html" as billing with context %}
{% set use_count = use_counts[record.id] %}

{% block subtitle %}{{ ui.status_tag(record.get_status(use_count)) }} {{ record.branch }}{% endblock %}

{% block content %}
<div class="columns">
  {% call ui.section("Programs") %}
    {% call(program) ui.table(["Program", "Starts"], programs, "Every program at " ~ record.branch ~ ".") %}
      <td>{{ ui.record_link("programs", program) }}</td>
      <td class="nowrap">{{ program.start_date | date }}</td>
    {% endcall %}
  {% endcall %}
  {% call ui.section("Summary") %}
    {{ ui.detail_list([
      ("Discount", billing.promo_discount(record)),
      ("First day", record.starts_on | date),
      ("Last day", record.ends_on | date),
      ("Uses", billing.promo_uses(record, use_count)),
    ]) }}
  {% endcall %}
</div>
{% endblock %}
