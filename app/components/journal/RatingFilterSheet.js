import { useTranslator } from '../../context/AppContext'
import { MAX_RATING } from '../../domain/limits'
import { ChoiceSheet } from '../core/ChoiceSheet'
import { STAR_VALUES, Stars } from '../dish/Stars'

export function getMinRatingText(minRating, t) {
  return t(minRating === MAX_RATING ? 'journal.topRating' : 'journal.minRating', { rating: minRating })
}

export function RatingFilterSheet(choiceProps) {
  const { t } = useTranslator()
  const ratingOptions = STAR_VALUES.map(value => ({
    value,
    title: getMinRatingText(value, t),
    trailing: <Stars rating={value} />,
  }))
  const options = [{ value: 0, title: t('journal.anyRating') }, ...ratingOptions.reverse()]
  return <ChoiceSheet title={t('journal.filterByRating')} options={options} {...choiceProps} />
}
