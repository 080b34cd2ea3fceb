import { type Catalogue } from '../../catalogue';

export const search: Catalogue['search'] = {
  field: 'Rechercher des tâches',
  prompt: 'Trouvez une tâche',
  promptHint: 'Saisissez des mots du titre ou des notes, un collègue ou un projet.',
  empty: 'Aucune tâche trouvée',
  emptyHint:
    'Essayez avec moins de mots. Les tâches closes depuis plus de 30 jours peuvent manquer.',
  clear: 'Effacer la recherche',
  more: 'Seuls les %{count} premiers résultats sont affichés. Ajoutez un mot pour affiner.',
};
