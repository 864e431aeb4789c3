{% extends "form.html" %}
{% import "registrations/macros.html" as parts with context %}
{% set offering = page.record %}
{% set price_cents = offering.get_price_cents(household.membership_type_id) %}

{% block subtitle %}{{ parts.schedule(offering) }}{% endblock %}

{% block summary %}
{{ ui.detail_list([
  ("Household", household),
  ("Signed up", ui.occupancy(occupancy.taken_spot_count, offering.capacity)),
  ("Waitlist", occupancy.waitlist_count or "Empty"),
  ("Price", price_cents | money ~ " each, on an invoice. No card is charged." if price_cents else "Free"),
]) }}
{% if quoted_lines is defined %}
  {{ ui.notice("Nobody is registered yet. Check the total, then press Register.", "warning") }}
  {% call(line) ui.table(["On the invoice", "Amount"], quoted_lines, numeric=["Amount"]) %}
    <td>{{ line.description }}</td>
    <td class="numeric">{{ line.amount_cents | money }}</td>
  {% endcall %}
  <p class="metric">Total <strong>{{ quoted_cents | money }}</strong></p>
{% endif %}
{% endblock %}

{% block form_fields %}
<fieldset class="field" aria-describedby="person_ids-messages">
  <legend>{{ form.person_ids.label.text }}</legend>
  {% for option in form.person_ids %}
    {% set violation = violations.get(option.data) %}
    <label class="option">
      {{ option(required=false, disabled=violation is not none and not option.checked) }}
      <span>{{ option.label.text }} {% if violation %}<span class="hint">· {{ violation.message }}</span>{% endif %}</span>
    </label>
    {% if offering.extras and violation is none %}
      <div class="options nested" role="group" aria-label="Extras for {{ option.label.text }}">
        {% for extra in form.extras if extra.data.startswith(option.data | string) %}
          <label class="option">{{ extra() }}{{ extra.label.text }}</label>
        {% endfor %}
      </div>
    {% endif %}
  {% endfor %}
  {{ fields.messages(form.person_ids) }}
  {{ fields.messages(form.extras) }}
</fieldset>
{% for field in form if field.name not in ("person_ids", "extras") %}{{ fields.render(field) }}{% endfor %}
{% endblock %}
