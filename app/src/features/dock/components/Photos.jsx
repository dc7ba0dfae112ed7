import { LIMITS, Refusal } from '@taxdocs/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, ButtonRow, Icon, IconButton, Touchable } from '../../../components';
import { Failure } from '../../../forms';
import { newId } from '../../../platform/ids';
import { choosePhoto, takePhoto, uriOf } from '../../../platform/photos';
import { selectScope } from '../../../store/scope';
import { selectOnline } from '../../../store/slices/outbox';
import { useTheme } from '../../../theme';
import { fetchPhoto } from '../api/dock';
import { openOwnPhoto } from '../ownPhotos';

/** Where a saved photo can be shown from: this device's copy, else the server's. Null until then. */
function useSavedPhoto({ id: documentId, companyId }, { id, uri: picked }) {
  const scope = useSelector(selectScope);
  const online = useSelector(selectOnline);
  const [uri, setUri] = useState(picked ?? null);
  useEffect(() => {
    if (uri) return;
    openOwnPhoto(scope, companyId, id)
      .then(own => own ?? (online && fetchPhoto(documentId, id)))
      .then(photo => photo && setUri(uriOf(photo)))
      // Its tile then says that it is not here.
      .catch(() => {});
  }, [uri, scope, companyId, documentId, id, online]);
  return uri;
}

function Photo({ document, photo, number, onRemove }) {
  const { t } = useTranslation();
  const { disc } = useTheme();
  const uri = useSavedPhoto(document, photo);
  const [large, setLarge] = useState(false);
  return (
    <View style={large ? styles.large : styles.small}>
      <Touchable
        aria-label={t(uri ? 'dock.remark.photo' : 'dock.remark.photoAway', { number })}
        aria-expanded={large}
        disabled={!uri}
        style={[styles.tile, { backgroundColor: disc }]}
        onPress={() => setLarge(!large)}
      >
        {uri ? (
          <Image
            source={{ uri }}
            resizeMode={large ? 'contain' : 'cover'}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="cloud" size={22} />
        )}
      </Touchable>
      {onRemove && (
        <IconButton
          filled
          icon="close"
          size={14}
          label={t('dock.remark.removePhoto', { number })}
          style={styles.remove}
          onPress={() => onRemove(photo.id)}
        />
      )}
    </View>
  );
}

/** A remark's photos. A tap enlarges one. */
export function Photos({ photos, ...props }) {
  if (!photos.length) return null;
  return (
    <View style={styles.photos}>
      {photos.map((photo, index) => (
        <Photo key={photo.id} photo={photo} number={index + 1} {...props} />
      ))}
    </View>
  );
}

/** `onPick` gets `{ id, uri, file }`. */
export function PhotoPicker({ onPick }) {
  const { t } = useTranslation();
  const [failure, setFailure] = useState(null);

  // Not busy meanwhile: some browsers never say that their chooser was closed.
  async function pick(source) {
    try {
      setFailure(null);
      const photo = await source();
      if (photo?.file.size > LIMITS.fileBytes) throw new Refusal('file_too_large');
      if (photo) onPick({ id: newId(), ...photo });
    } catch (error) {
      setFailure(error instanceof Refusal ? error : new Refusal('photo_unreadable'));
    }
  }

  return (
    <>
      <ButtonRow>
        <Button
          kind="second"
          icon="camera"
          label={t('dock.remark.takePhoto')}
          onPress={() => pick(takePhoto)}
        />
        <Button
          kind="second"
          label={t('dock.remark.choosePhoto')}
          onPress={() => pick(choosePhoto)}
        />
      </ButtonRow>
      <Failure error={failure} />
    </>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  small: { width: 96, height: 96 },
  large: { width: '100%', aspectRatio: 1 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    overflow: 'hidden',
  },
  remove: { position: 'absolute', top: 2, right: 2 },
});
