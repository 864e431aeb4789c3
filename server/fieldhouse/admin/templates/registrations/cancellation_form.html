{% extends "form.html" %}
{% import "registrations/macros.html" as parts with context %}
{% set registration = page.record %}

{% block subtitle %}{{ parts.schedule(registration.offering) }} · {{ registration.household }}{% endblock %}

{% block summary %}
{{ ui.detail_list([
  ("Booked for", registration.sorted_participants | map(attribute="person") | join(", ")),
  "charge" in form and ("Invoice total", registration.invoice.total_cents | money),
  "charge" in form and ("Net paid", registration.invoice.paid_cents | money),
] | select) }}
{% if "charge" in form %}
  {% call(row) ui.table(["If the charge is removed for", "Off the balance", "Refunded"], withdrawals, numeric=["Off the balance", "Refunded"]) %}
    {% set participants, withdrawal = row %}
    <td>
      {{ participants | map(attribute="person.first_name") | join(", ") }}
      {% if withdrawal.lost_discount_cents %}<small>After {{ withdrawal.repricing.participant.person.first_name }} loses a {{ withdrawal.lost_discount_cents | money }} sibling discount</small>{% endif %}
    </td>
    <td class="numeric">{{ (withdrawal.credit_cents - withdrawal.refund_cents) | money }}</td>
    <td class="numeric">{{ withdrawal.refund_cents | money }}</td>
  {% endcall %}
{% endif %}
{% endblock %}

{% block form_fields %}{% for name in ("person_id", "charge") if name in form %}{{ fields.render(form[name]) }}{% endfor %}{% endblock %}
