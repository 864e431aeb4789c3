{% extends "details.html" %}
{% import "timetable/parts.html" as parts with context %}

{% block subtitle %}{{ record.branch }} · Members choose between {{ record.unit }}s{% endblock %}

{% block extra_actions %}
  {{ ui.button_link("Message group", build_view_url("messages", "new", audience="program_group:" ~ record.id)) }}
{% endblock %}

{% block content %}
<div class="stack">
  {% if record.description %}
    {% call ui.section("About") %}<p class="prose">{{ record.description }}</p>{% endcall %}
  {% endif %}
  {% call ui.section("Programs") %}
    {% call(program) ui.table(["Program", "Dates", "Spots", "Price"], programs, "None yet. Edit the group to choose them.", numeric=["Price"]) %}
      <td>{{ ui.record_link("programs", program) }} {{ parts.offering_tag(program) }}</td>
      <td>{{ parts.date_range(program) }}</td>
      <td>{{ parts.spots(occupancies[program.id], program) }}</td>
      <td class="numeric">{{ program.price_cents | money }}</td>
    {% endcall %}
  {% endcall %}
</div>
{% endblock %}
