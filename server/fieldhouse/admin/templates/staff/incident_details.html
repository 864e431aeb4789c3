{% extends "details.html" %}

{% block subtitle %}{{ ui.status_tag(record.status) }} {{ record.branch }}{% endblock %}

{% block content %}
{% set timezone = record.branch.timezone %}
<div class="columns">
  <div class="stack">
    {% call ui.section("What happened") %}
      <p class="prose">{{ record.description }}</p>
      {% if record.photos %}
      <div class="photos">
        {% for photo in record.photos %}
        {% set url = build_record_url("incidents", record.id, "photos/" ~ photo.upload_id) %}
        <a href="{{ url }}"><img src="{{ url }}" alt="Photo {{ loop.index }} of {{ loop.length }}"></a>
        {% endfor %}
      </div>
      {% endif %}
    {% endcall %}
    {% if involvement.persons %}
      {% call ui.section("From the roster") %}
        <ul class="item-list">
          {% for person in involvement.persons %}
          <li>
            <p><strong>{{ person }}</strong>{% if involvement.is_child(person) %} · <a href="{{ build_record_url('incidents', record.id, 'summary') }}?child={{ person.id }}">Send summary to guardians</a>{% endif %}</p>
            {% for summary in summaries if summary.person_id == person.id %}
            <p class="prose">{{ summary.text }}</p>
            <small>
              Sent {{ summary.sent_at | local_datetime(timezone) }}
              {% if summary.acknowledged_at %}{{ ui.tag("Acknowledged", "success") }} {{ summary.acknowledged_by_name }}, {{ summary.acknowledged_at | local_datetime(timezone) }}
              {% elif summary.has_reader %}{{ ui.tag("Not acknowledged yet", "warning") }}
              {% else %}{{ ui.tag("No guardian uses the app. Call them.", "danger") }}{% endif %}
            </small>
            {% endfor %}
          </li>
          {% endfor %}
        </ul>
      {% endcall %}
    {% endif %}
    {% call ui.section("Follow-up") %}
      <ol class="item-list">
        {% for note in record.notes %}
        <li>
          <small>{{ note.author_name }} · {{ note.created_at | local_datetime(timezone) }}</small>
          {% if note.text %}<p class="prose">{{ note.text }}</p>{% endif %}
          {% if note.new_status %}<p>Status changed to {{ ui.status_tag(note.new_status) }}</p>{% endif %}
        </li>
        {% else %}
        <li><small>Nobody has followed up yet.</small></li>
        {% endfor %}
      </ol>
    {% endcall %}
  </div>
  {% call ui.section("Report") %}
    {{ ui.detail_list([
      ("When", record.occurred_at | local_datetime(timezone)),
      ("Where", record.location),
      ("Session", record.occurrence and record.occurrence.offering),
      ("People involved", record.people_involved),
      ("Reported by", record.reporter.person),
      ("Reported", record.reported_at | local_datetime(timezone)),
    ]) }}
  {% endcall %}
</div>
{% endblock %}
