{% extends "form.html" %}
{% import "registrations/macros.html" as parts with context %}
{% set offering = page.record %}

{% block subtitle %}{{ parts.schedule(offering) }}{% endblock %}

{% block summary %}
{{ ui.detail_list([
  ("Household", household),
  ("Signed up", ui.occupancy(occupancy.taken_spot_count, offering.capacity)),
  ("Waitlist", occupancy.waitlist_count or "Empty"),
  ("Price", offering.price_cents | money ~ " each, on an invoice. No card is charged." if offering.price_cents else "Free"),
]) }}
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
  {% endfor %}
  {{ fields.messages(form.person_ids) }}
</fieldset>
{% for field in form if field.name != "person_ids" %}{{ fields.render(field) }}{% endfor %}
{% endblock %}
