{# Imported as `ui` by document.html. A tone is neutral, success, warning or danger. #}

{# `name` is the id of a symbol in icons.svg. #}
{% macro icon(name) %}<svg class="icon" aria-hidden="true"><use href="/static/admin/icons.svg#{{ name }}"/></svg>{% endmacro %}

{% macro tag(text, tone="neutral") %}<span class="tag {{ tone }}">{{ text }}</span>{% endmacro %}

{# A tag for any status enum, so that a status has the same tone on every page. #}
{% macro status_tag(status) %}
  {% if status in ("active", "approved", "completed", "confirmed", "done", "paid", "paid_out", "succeeded") %}
    {{ tag(status | label, "success") }}
  {% elif status in ("due", "on_hold", "open", "pending", "pending_payment", "requested", "waitlisted") %}
    {{ tag(status | label, "warning") }}
  {% elif status in ("declined", "disabled", "expired", "failed", "overdue", "reversed") %}
    {{ tag(status | label, "danger") }}
  {% else %}
    {{ tag(status | label) }}
  {% endif %}
{% endmacro %}

{% macro notice(text, tone="neutral", link=none) %}
<p class="notice {{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">{{ text }}{% if link %}{% set label, url = link %} <a href="{{ url }}">{{ label }}</a>{% endif %}</p>
{% endmacro %}

{# A variant is primary, secondary or destructive. #}
{% macro button_link(label, url, variant="secondary") %}
<a class="button {{ variant }}" href="{{ url }}">{{ label }}</a>
{% endmacro %}

{% macro back_link(label, url) %}
<a class="back-link" href="{{ url }}">{{ icon("chevron-left") }}{{ label }}</a>
{% endmacro %}

{% macro record_link(view_slug, record, label=none) -%}
<a class="record-link" href="{{ build_record_url(view_slug, record.id) }}">{{ label or record }}</a>
{%- endmacro %}

{# Plain text for an admin whose role cannot open the view. #}
{% macro permitted_link(context, url, label) -%}
{% if context.can_open_view(url) %}<a class="record-link" href="{{ url }}">{{ label }}</a>{% else %}{{ label }}{% endif %}
{%- endmacro %}

{# Another branch's household is named but not linked, because its page is out of scope. #}
{% macro household_link(context, household) -%}
{% if household %}{{ record_link("households", household, household.name) if context.has_branch(household.branch_id) else household.name }}{% else %}Guest{% endif %}
{%- endmacro %}

{% macro person_photo(person) %}
<img class="portrait" src="{{ build_view_url('check-in', 'people/' ~ person.id ~ '/photo') }}" alt="Photo of {{ person }}">
{% endmacro %}

{% macro csrf_input(request) %}
<input type="hidden" name="csrf_token" value="{{ get_csrf_token(request) }}">
{% endmacro %}

{# Submits an action that has no fields, without showing its confirmation page. #}
{% macro post_button(request, label, url, variant="secondary") %}
<form method="post" action="{{ url }}">
  {{ csrf_input(request) }}
  <button class="button {{ variant }}">{{ label }}</button>
</form>
{% endmacro %}

{# `links` is a list of (label, url). #}
{% macro section(title, links=(), id=none) %}
<section class="section"{% if id %} id="{{ id }}"{% endif %}>
  <header>
    <h2>{{ title }}</h2>
    {% for label, url in links %}<a href="{{ url }}">{{ label }}</a>{% endfor %}
  </header>
  {{ caller() }}
</section>
{% endmacro %}

{% macro empty_state(text, title="Nothing here yet") %}
<div class="empty-state">
  <h2>{{ title }}</h2>
  <p>{{ text }}</p>
  {% if caller is defined %}{{ caller() }}{% endif %}
</div>
{% endmacro %}

{# The caller renders one row's cells. Headings in `numeric` align with cells of class "numeric". #}
{% macro table(headings, rows, empty_text="Nothing here yet.", numeric=()) %}
{% if rows %}
<div class="table" tabindex="0">
  <table>
    <thead>
      <tr>
        {% for heading in headings %}
        <th scope="col" {% if heading in numeric %}class="numeric"{% endif %}>{{ heading }}</th>
        {% endfor %}
      </tr>
    </thead>
    <tbody>
      {% for row in rows %}<tr>{{ caller(row) }}</tr>{% endfor %}
    </tbody>
  </table>
</div>
{% else %}
<p class="empty-text">{{ empty_text }}</p>
{% endif %}
{% endmacro %}

{# `items` is a list of (term, value). Line breaks in a value are kept. #}
{% macro detail_list(items) %}
<dl class="detail-list">
  {% for term, value in items %}
  <div><dt>{{ term }}</dt><dd>{{ "—" if value in (none, "") else value | trim }}</dd></div>
  {% endfor %}
</dl>
{% endmacro %}

{% macro occupancy(taken_count, capacity) %}
<span class="occupancy">
  <progress value="{{ taken_count }}" max="{{ capacity }}" aria-hidden="true" {% if taken_count >= capacity %}class="full"{% endif %}></progress>
  {{ taken_count }} of {{ capacity }}
</span>
{% endmacro %}
