{% extends "details.html" %}
{% import "billing/macros.html" as billing %}

{% block title %}Payment of {{ record.allocations | sum("amount_cents") | money }}{% endblock %}
{% block subtitle %}{{ record.created_at | local_datetime(record.allocations[0].invoice.branch.timezone) }}{% endblock %}

{% block actions %}
  {% if record.status == "succeeded" %}{{ ui.button_link("Print receipt", build_record_url("payments", record.id, "receipt"), "primary") }}{% endif %}
  {{ super() }}
{% endblock %}

{% block content %}
<div class="columns">
  {% call ui.section("Invoices") %}
    {% call(allocation) ui.table(["Invoice", "Branch", "Amount", "Refunded"], record.allocations, numeric=["Amount", "Refunded"]) %}
      <td>{{ billing.invoice_link(allocation.invoice) }}</td>
      <td>{{ allocation.invoice.branch }}</td>
      <td class="numeric">{{ allocation.amount_cents | money }}</td>
      <td class="numeric">{{ allocation.refunded_cents | money }}</td>
    {% endcall %}
  {% endcall %}
  {% call ui.section("Summary") %}
    {{ ui.detail_list([
      ("Status", billing.payment_tag(record)),
      ("Household", ui.household_link(context, record.household)),
      ("Method", record | payment_method | string),
      ("Processor reference", record.gateway_charge_id) if record.method == "card" else ("Note", record.note),
      record.clerk_id and ("Taken by", clerks[record.clerk_id]),
      record.reversed_at and ("Reversed", [record.reversed_at | local_datetime(context.default_timezone), clerks.get(record.reversal_clerk_id), record.reversal_reason] | select | join("\n")),
    ] | select) }}
  {% endcall %}
</div>
{% endblock %}
