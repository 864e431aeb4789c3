{% extends "timetable/copy_form.html" %}

{% block subtitle %}{{ parts.date_range(page.record) }} · {{ page.branch }}{% endblock %}

{% block summary %}
<nav class="chips" aria-label="Repeat">
  {% for slug, label in [("repeat", "In later weeks"), ("repeat-times", "At other times")] %}
  <a href="{{ build_record_url('programs', page.record.id, slug) }}" {% if slug == page.slug %}aria-current="true"{% endif %}>{{ label }}</a>
  {% endfor %}
</nav>
{% endblock %}
