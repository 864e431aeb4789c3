{% extends "details.html" %}
{% import "billing/macros.html" as billing %}
{% set timezone = record.branch.timezone %}

{% block title %}{{ record.description }}{% endblock %}
{% block subtitle %}{{ billing.invoice_tag(record) }} {{ record.number }} · {{ record.branch }}{% endblock %}

{% block content %}
{% if record.has_pending_payment %}
  {{ ui.notice("A card payment is being processed. Don't take another payment until it has finished.", "warning") }}
{% endif %}
<div class="columns">
  <div class="stack">
    {% call ui.section("Charges") %}
      {% call(line) ui.table(["Description", "Date", "Amount"], lines, numeric=["Amount"]) %}
        <td>{{ line.description }}</td>
        <td class="nowrap">{{ line.date | date }}</td>
        <td class="numeric">{{ line.amount_cents | money }}</td>
      {% endcall %}
    {% endcall %}

    {% call ui.section("Payments") %}
      {% call(allocation) ui.table(["Method", "Date", "Status", "Amount"], allocations, "No payments yet.", numeric=["Amount"]) %}
        {% set payment = allocation.payment %}
        <td>{{ ui.record_link("payments", payment, payment | payment_method) }}<small>{{ payment.note }}</small></td>
        <td class="nowrap">{{ payment.created_at | local_datetime(timezone) }}</td>
        <td>{{ billing.payment_tag(payment) }}</td>
        <td class="numeric">{{ allocation.amount_cents | money }}</td>
      {% endcall %}
    {% endcall %}

    {% if refunds %}
      {% call ui.section("Refunds") %}
        {% call(refund) ui.table(["Method", "Date", "Status", "Amount"], refunds, numeric=["Amount"]) %}
          <td>{{ ui.permitted_link(context, build_record_url("refunds", refund.id), billing.refund_destination(refund)) }}</td>
          <td class="nowrap">{{ refund.created_at | local_datetime(timezone) }}</td>
          <td class="nowrap">{{ billing.refund_status(context, refund) }}</td>
          <td class="numeric">{{ (-refund.amount_cents) | money }}</td>
        {% endcall %}
      {% endcall %}
    {% endif %}
  </div>

  <div class="stack">
    <p class="metric">Balance due <strong>{{ record.balance_cents | money }}</strong></p>
    {% call ui.section("Summary", [("Registration", build_record_url("registrations", registration.id))] if registration else []) %}
      {{ ui.detail_list([
        ("Household", ui.household_link(context, record.household)),
        ("Issued", record.issued_at | date),
        ("Due", record.due_date | date),
        ("Total", record.total_cents | money),
        ("Net paid", record.paid_cents | money),
      ]) }}
    {% endcall %}
  </div>
</div>
{% endblock %}
